import type { ledger as english } from '../en/ledger';
import type { Translation } from '../types';

export const ledger: Translation<typeof english> = {};
