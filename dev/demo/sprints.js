export async function seedSprints() {}
