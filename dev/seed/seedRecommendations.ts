export async function seedRecommendations(): Promise<void> {}
