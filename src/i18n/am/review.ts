import type { review as english } from '../en/review';
import type { Translation } from '../types';

export const review: Translation<typeof english> = {};
