import type { groupsErrors as english } from '../../en/errors/groups';
import type { Translation } from '../../types';

export const groupsErrors: Translation<typeof english> = {};
