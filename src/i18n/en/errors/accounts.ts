export const accountsErrors = {
  deletion_pending: 'Your account is going to be deleted. Cancel that in Settings first.',
  deletion_blocked:
    "Your account can't be deleted while you have an unfinished group or money on its way to you.",
} as const;
