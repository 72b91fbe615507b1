export const moderation = { errors: {} };
