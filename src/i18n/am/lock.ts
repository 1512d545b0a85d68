import type { lock as english } from '@/i18n/en/lock';
import type { Translation } from '@/i18n/types';

export const lock: Translation<typeof english> = {};
