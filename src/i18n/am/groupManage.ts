import type { groupManage as english } from '@/i18n/en/groupManage';
import type { Translation } from '@/i18n/types';

export const groupManage: Translation<typeof english> = {};
