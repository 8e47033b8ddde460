export const months = {};
