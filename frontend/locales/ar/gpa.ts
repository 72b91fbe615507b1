export const gpa = { errors: {} };
