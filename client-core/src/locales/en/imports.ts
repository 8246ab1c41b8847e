export const imports = {} as const;

export const importsErrors = {} as const;
