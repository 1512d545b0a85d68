import type { groupForm as english } from '@/i18n/en/groupForm';
import type { Translation } from '@/i18n/types';

export const groupForm: Translation<typeof english> = {};
