import type { groups as english } from '@/i18n/en/groups';
import type { Translation } from '@/i18n/types';

export const groups: Translation<typeof english> = {};
