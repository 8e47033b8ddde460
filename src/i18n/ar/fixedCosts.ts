export const fixedCosts = {};
