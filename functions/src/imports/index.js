export const importFunctions = {};
