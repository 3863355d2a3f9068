export async function seedGuides(): Promise<void> {}
