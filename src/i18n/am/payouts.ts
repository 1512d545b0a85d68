import type { payouts as english } from '@/i18n/en/payouts';
import type { Translation } from '@/i18n/types';

export const payouts: Translation<typeof english> = {};
