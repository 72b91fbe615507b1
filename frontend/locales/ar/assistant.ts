export const assistant = { errors: {} };
