export const ratings = { errors: {} };
