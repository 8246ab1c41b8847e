export const webConsole = {} as const;
