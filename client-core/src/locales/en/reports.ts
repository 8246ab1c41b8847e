export const reports = {} as const;

export const reportsErrors = {} as const;
