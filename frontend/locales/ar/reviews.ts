export const reviews = { errors: {} };
