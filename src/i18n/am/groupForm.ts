import type { groupForm as english } from '../en/groupForm';
import type { Translation } from '../types';

export const groupForm: Translation<typeof english> = {};
