export const geo = {} as const;

export const geoErrors = {} as const;
