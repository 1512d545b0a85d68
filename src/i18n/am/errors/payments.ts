import type { paymentsErrors as english } from '@/i18n/en/errors/payments';
import type { Translation } from '@/i18n/types';

export const paymentsErrors: Translation<typeof english> = {};
