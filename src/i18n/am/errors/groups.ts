import type { groupsErrors as english } from '@/i18n/en/errors/groups';
import type { Translation } from '@/i18n/types';

export const groupsErrors: Translation<typeof english> = {};
