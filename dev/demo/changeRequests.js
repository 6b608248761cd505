export async function seedChangeRequests() {}
