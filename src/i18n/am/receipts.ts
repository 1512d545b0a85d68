import type { receipts as english } from '@/i18n/en/receipts';
import type { Translation } from '@/i18n/types';

export const receipts: Translation<typeof english> = {};
