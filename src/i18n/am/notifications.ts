import type { notifications as english } from '@/i18n/en/notifications';
import type { Translation } from '@/i18n/types';

export const notifications: Translation<typeof english> = {};
