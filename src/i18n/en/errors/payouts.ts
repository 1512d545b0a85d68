export const payoutsErrors = {} as const;
