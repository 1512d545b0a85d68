export const groupDetail = {} as const;
