export const tasks = {} as const;

export const tasksErrors = {} as const;
