export const ratings = { errors: {} } as const;
