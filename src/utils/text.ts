import type { TFunction } from 'i18next';

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Returns the first character of each of the first `wordCount` words, in upper case. */
export function getInitials(name: string, wordCount = 1): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, wordCount)
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase())
    .join('');
}

/** Joins the parts that are present: `Round 12 · 2 shares`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The server sends an empty `displayName` for an erased account. */
export function formatMemberName(t: TFunction, displayName: string): string {
  return displayName || t('common.formerMember');
}
