export const gpa = { errors: {} } as const;
