export const sprintFunctions = {};
