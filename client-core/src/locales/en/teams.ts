export const teams = {} as const;

export const teamsErrors = {} as const;
