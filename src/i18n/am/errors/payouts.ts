import type { payoutsErrors as english } from '../../en/errors/payouts';
import type { Translation } from '../../types';

export const payoutsErrors: Translation<typeof english> = {};
