import type { draw as english } from '@/i18n/en/draw';
import type { Translation } from '@/i18n/types';

export const draw: Translation<typeof english> = {};
