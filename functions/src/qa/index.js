export const qaFunctions = {};
