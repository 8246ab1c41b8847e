export const history = {} as const;

export const historyErrors = {} as const;
