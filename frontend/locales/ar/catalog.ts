export const catalog = { errors: {} };
