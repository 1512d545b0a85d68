import type { recordsErrors as english } from '../../en/errors/records';
import type { Translation } from '../../types';

export const recordsErrors: Translation<typeof english> = {};
