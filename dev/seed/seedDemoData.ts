import path from 'node:path';
import { createOrderContext } from '@tandian/server/createModules';
import { queryRow } from '@tandian/server/infrastructure/database';
import { importMerchants } from '@tandian/server/modules/merchants/import/importMerchants';
import sql from 'sql-template-tag';
import type { DevContext } from '../server/createDevContext';
import { createPhotoLibrary, restoreDemoPhotos } from './demoPhotos';
import type { SeedContext } from './seedContext';
import { SEED_STEPS } from './seedSteps';
import { seedUsers } from './seedUsers';

/** Seeds a database once. `dataDirectory` adds real merchants, and replaces illustrations with its photos. */
export async function seedDemoData(context: DevContext, dataDirectory?: string): Promise<void> {
  const { isSeeded } = await queryRow<{ isSeeded: boolean }>(
    context.pool,
    sql`SELECT to_regclass('demo_photos') IS NOT NULL AS is_seeded`,
  );
  if (isSeeded) {
    await restoreDemoPhotos(context, dataDirectory);
  } else {
    const users = await seedUsers(context);
    const getPhoto = await createPhotoLibrary(context, users.admin.id, dataDirectory);
    const seed: SeedContext = {
      ...users,
      server: { ...createOrderContext(context), ...context },
      merchants: [],
      getPhoto,
    };
    for (const runStep of SEED_STEPS) {
      await runStep(seed);
    }
  }
  if (dataDirectory) {
    for (const fileName of ['shanghai.csv', 'kyoto.csv']) {
      await importMerchants(context.pool, path.join(dataDirectory, 'merchants', fileName));
    }
  }
}
