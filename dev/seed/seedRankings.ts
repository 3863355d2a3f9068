export async function seedRankings(): Promise<void> {}
