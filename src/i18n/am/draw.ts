import type { draw as english } from '../en/draw';
import type { Translation } from '../types';

export const draw: Translation<typeof english> = {};
