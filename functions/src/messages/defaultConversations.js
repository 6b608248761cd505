export function writeDefaultConversations() {}
