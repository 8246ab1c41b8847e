export const chat = {} as const;

export const chatErrors = {} as const;
