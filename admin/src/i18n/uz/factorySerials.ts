export const factorySerials = {} as const;
