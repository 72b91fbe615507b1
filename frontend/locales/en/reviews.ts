export const reviews = { errors: {} } as const;
