import type { accountsErrors as english } from '@/i18n/en/errors/accounts';
import type { Translation } from '@/i18n/types';

export const accountsErrors: Translation<typeof english> = {};
