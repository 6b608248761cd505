export async function seedDocs() {}
