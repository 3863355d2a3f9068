export async function seedTakeout(): Promise<void> {}
