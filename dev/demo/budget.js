export async function seedBudget() {}
