export const inboxFunctions = {};
