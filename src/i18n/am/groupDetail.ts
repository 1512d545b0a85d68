import type { groupDetail as english } from '@/i18n/en/groupDetail';
import type { Translation } from '@/i18n/types';

export const groupDetail: Translation<typeof english> = {};
