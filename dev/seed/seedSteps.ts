import { seedBookings } from './seedBookings';
import type { SeedContext } from './seedContext';
import { seedDeals } from './seedDeals';
import { seedMerchants } from './seedMerchants';
import { seedOrders } from './seedOrders';
import { seedQueues } from './seedQueues';
import { seedReviews } from './seedReviews';
import { seedVideos } from './seedVideos';

/** A step can use the rows of the steps before it. */
export const SEED_STEPS: ((seed: SeedContext) => Promise<void>)[] = [
  seedMerchants,
  seedDeals,
  seedOrders,
  seedReviews,
  seedVideos,
  seedBookings,
  seedQueues,
];
