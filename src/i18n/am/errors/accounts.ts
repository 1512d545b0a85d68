import type { accountsErrors as english } from '../../en/errors/accounts';
import type { Translation } from '../../types';

export const accountsErrors: Translation<typeof english> = {};
