export const groupsErrors = {} as const;
