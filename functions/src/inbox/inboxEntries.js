export function writeInboxEntry() {}
