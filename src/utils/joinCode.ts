export const JOIN_CODE_LENGTH = 6;

/** Extracts a join code from typed text, a pasted link, or a pasted message that holds the link. */
export function extractJoinCode(text: string): string {
  const code = /\/join\/([\w-]+)/.exec(text)?.[1] ?? text;
  return code
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase()
    .slice(0, JOIN_CODE_LENGTH);
}
