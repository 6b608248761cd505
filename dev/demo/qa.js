export async function seedQa() {}
