export const market = { errors: {} };
