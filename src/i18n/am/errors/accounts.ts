import type { accountsErrors as english } from '@/i18n/en/errors/accounts';
import type { Translation } from '@/i18n/types';

export const accountsErrors: Translation<typeof english> = {
  deletion_pending: 'መለያዎ ሊሰረዝ ነው። መጀመሪያ በቅንብሮች ውስጥ ስረዛውን ያቁሙ።',
  deletion_blocked: 'ያልተጠናቀቀ እቁብ ወይም ያልደረሰዎት ገንዘብ እያለ መለያዎ ሊሰረዝ አይችልም።',
};
