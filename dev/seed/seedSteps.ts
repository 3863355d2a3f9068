import { seedBookings } from './seedBookings';
import { seedCampaigns } from './seedCampaigns';
import { seedClaims } from './seedClaims';
import type { SeedContext } from './seedContext';
import { seedDeals } from './seedDeals';
import { seedFilms } from './seedFilms';
import { seedGuides } from './seedGuides';
import { seedHotels } from './seedHotels';
import { seedMerchants } from './seedMerchants';
import { seedOrders } from './seedOrders';
import { seedProducts } from './seedProducts';
import { seedQueues } from './seedQueues';
import { seedRankings } from './seedRankings';
import { seedRecommendations } from './seedRecommendations';
import { seedReviews } from './seedReviews';
import { seedScanPay } from './seedScanPay';
import { seedTakeout } from './seedTakeout';
import { seedVehicles } from './seedVehicles';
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
  seedTakeout,
  seedFilms,
  seedHotels,
  seedGuides,
  seedRankings,
  seedProducts,
  seedVehicles,
  seedRecommendations,
  seedClaims,
];
