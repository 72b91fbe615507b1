export const uploads = { errors: {} };
