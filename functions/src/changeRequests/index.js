export const changeRequestFunctions = {};
