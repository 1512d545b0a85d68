import type { payouts as english } from '../en/payouts';
import type { Translation } from '../types';

export const payouts: Translation<typeof english> = {};
