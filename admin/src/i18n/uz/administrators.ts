export const administrators = {} as const;
