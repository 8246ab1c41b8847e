export const admin = {} as const;

export const adminErrors = {} as const;
