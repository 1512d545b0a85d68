export const lock = {
  title: 'Zur is locked',
  message: 'Use your fingerprint or face to see your savings.',
  notEnrolled: 'This phone no longer has a fingerprint or face set up. Unlock with a code.',
  failed: "We couldn't recognize you. Try again, or use a code.",
  prompt: 'Unlock Zur',
  unlock: 'Unlock',
  useCode: 'Text me a code',
} as const;
