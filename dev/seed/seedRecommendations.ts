import { insertSave } from '@tandian/server/modules/merchants/saveQueries';
import { rebuildSimilarities } from '@tandian/server/modules/recommendations/similarityQueries';
import { getCyclicItem, getSeededMerchant, type SeedContext } from './seedContext';

/** Merchants that the same customers save. */
const SAVE_GROUPS = [
  ['Little Chengdu', 'Pepper House', 'Red Lantern Hot Pot', 'Midnight Crayfish', 'One Basket Dumplings'],
  ['Little Chengdu', 'Pepper House', 'Lane 88 Kitchen', 'Plane Tree Coffee', 'Kiln Bakery', 'Hakka Garden'],
  ['Bubble Town', 'Firefly Farm', 'Little Engineers', 'Sunny Side Brunch'],
];

export async function seedRecommendations(seed: SeedContext): Promise<void> {
  const { pool, clock } = seed.server;
  for (const [index, customer] of seed.customers.entries()) {
    for (const nameEn of getCyclicItem(SAVE_GROUPS, index)) {
      await insertSave(pool, customer.id, getSeededMerchant(seed, nameEn).id, clock.now());
    }
  }
  await rebuildSimilarities(pool);
}
