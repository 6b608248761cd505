export async function seedTimeline() {}
