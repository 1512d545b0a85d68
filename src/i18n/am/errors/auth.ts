import type { authErrors as english } from '../../en/errors/auth';
import type { Translation } from '../../types';

export const authErrors: Translation<typeof english> = {};
