export const privacy = {} as const;

export const privacyErrors = {} as const;
