export const groupForm = {} as const;
