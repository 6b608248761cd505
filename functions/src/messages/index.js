export const messageFunctions = {};
