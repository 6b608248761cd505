export const buildFunctions = {};
