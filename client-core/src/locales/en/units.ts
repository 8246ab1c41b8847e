export const units = {} as const;

export const unitsErrors = {} as const;
