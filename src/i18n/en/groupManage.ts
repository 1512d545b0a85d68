export const groupManage = {} as const;
