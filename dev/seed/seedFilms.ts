export async function seedFilms(): Promise<void> {}
