export const pushFunctions = {};
