import type { authErrors as english } from '@/i18n/en/errors/auth';
import type { Translation } from '@/i18n/types';

export const authErrors: Translation<typeof english> = {};
