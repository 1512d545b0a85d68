import type { receipts as english } from '../en/receipts';
import type { Translation } from '../types';

export const receipts: Translation<typeof english> = {};
