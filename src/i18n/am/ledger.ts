import type { ledger as english } from '@/i18n/en/ledger';
import type { Translation } from '@/i18n/types';

export const ledger: Translation<typeof english> = {};
