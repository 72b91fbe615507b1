export const uploads = { errors: {} } as const;
