export const docFunctions = {};
