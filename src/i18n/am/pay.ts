import type { pay as english } from '../en/pay';
import type { Translation } from '../types';

export const pay: Translation<typeof english> = {};
