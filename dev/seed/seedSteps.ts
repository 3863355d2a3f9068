import { seedDeals } from './seedDeals';
import { seedMerchants } from './seedMerchants';
import { seedReviews } from './seedReviews';

/** A step can use the rows of the steps before it. */
export const SEED_STEPS = [seedMerchants, seedDeals, seedReviews];
