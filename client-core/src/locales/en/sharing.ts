export const sharing = {} as const;

export const sharingErrors = {} as const;
