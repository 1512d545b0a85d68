import type { groupDetail as english } from '../en/groupDetail';
import type { Translation } from '../types';

export const groupDetail: Translation<typeof english> = {};
