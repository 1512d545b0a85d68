import type { pay as english } from '@/i18n/en/pay';
import type { Translation } from '@/i18n/types';

export const pay: Translation<typeof english> = {};
