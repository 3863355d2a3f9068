export async function seedQueues(): Promise<void> {}
