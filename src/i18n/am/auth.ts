import type { auth as english } from '@/i18n/en/auth';
import type { Translation } from '@/i18n/types';

export const auth: Translation<typeof english> = {};
