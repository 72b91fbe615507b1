export const timeline = { errors: {} } as const;
