import type { paymentsErrors as english } from '../../en/errors/payments';
import type { Translation } from '../../types';

export const paymentsErrors: Translation<typeof english> = {};
