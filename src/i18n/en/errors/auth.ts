export const authErrors = {
  code_invalid: 'Enter all 6 digits of the code.',
  code_incorrect: "That code isn't right. Tries left: {{remainingAttemptCount}}.",
  code_expired: 'That code has expired. Ask for a new one.',
  phone_locked: 'Too many wrong codes. Try again at {{unlockAt}}.',
  too_many_code_requests: 'You have asked for too many codes. Try again at {{retryAt}}.',
  sms_unavailable: "We couldn't send the text message. Please try again in a moment.",
} as const;
