export async function seedHotels(): Promise<void> {}
