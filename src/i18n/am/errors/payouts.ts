import type { payoutsErrors as english } from '@/i18n/en/errors/payouts';
import type { Translation } from '@/i18n/types';

export const payoutsErrors: Translation<typeof english> = {};
