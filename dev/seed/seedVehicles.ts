export async function seedVehicles(): Promise<void> {}
