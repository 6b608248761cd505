export async function seedBuilds() {}
