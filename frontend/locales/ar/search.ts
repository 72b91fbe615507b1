export const search = { errors: {} };
