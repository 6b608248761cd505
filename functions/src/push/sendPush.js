export async function sendPush() {}
