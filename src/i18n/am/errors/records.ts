import type { recordsErrors as english } from '@/i18n/en/errors/records';
import type { Translation } from '@/i18n/types';

export const recordsErrors: Translation<typeof english> = {};
