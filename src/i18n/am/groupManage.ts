import type { groupManage as english } from '../en/groupManage';
import type { Translation } from '../types';

export const groupManage: Translation<typeof english> = {};
