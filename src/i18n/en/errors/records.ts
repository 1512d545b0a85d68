export const recordsErrors = {} as const;
