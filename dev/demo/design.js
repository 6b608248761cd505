export async function seedDesign() {}
