export const geofences = {} as const;

export const geofencesErrors = {} as const;
