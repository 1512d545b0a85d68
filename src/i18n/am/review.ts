import type { review as english } from '@/i18n/en/review';
import type { Translation } from '@/i18n/types';

export const review: Translation<typeof english> = {};
