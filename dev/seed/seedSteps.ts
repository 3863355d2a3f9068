import { seedBookings } from './seedBookings';
import { seedCampaigns } from './seedCampaigns';
import type { SeedContext } from './seedContext';
import { seedDeals } from './seedDeals';
import { seedMerchants } from './seedMerchants';
import { seedOrders } from './seedOrders';
import { seedQueues } from './seedQueues';
import { seedReviews } from './seedReviews';
import { seedScanPay } from './seedScanPay';
import { seedVideos } from './seedVideos';

/** A step can use the rows of the steps before it. */
export const SEED_STEPS: ((seed: SeedContext) => Promise<void>)[] = [
  seedMerchants,
  seedDeals,
  seedOrders,
  seedScanPay,
  seedReviews,
  seedVideos,
  seedBookings,
  seedQueues,
  seedCampaigns,
];
