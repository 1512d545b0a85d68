/** Returns the code in a pasted message, or the digits of partly typed text. */
export function extractOneTimeCode(text: string): string {
  return (/\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '')).slice(0, 6);
}
