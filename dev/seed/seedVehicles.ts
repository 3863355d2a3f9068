import { lookUpViolations, saveVehicle } from '@tandian/server/modules/vehicles/service';
import type { SeedContext } from './seedContext';

const DEMO_VEHICLE = { plate: '沪A12345', engineSuffix: '8K2046' };

export async function seedVehicles({ server, consumer }: SeedContext): Promise<void> {
  await saveVehicle(server, consumer.id, DEMO_VEHICLE);
  await lookUpViolations(server, consumer, DEMO_VEHICLE);
}
