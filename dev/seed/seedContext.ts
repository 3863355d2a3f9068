import type { Actor } from '@tandian/server/infrastructure/context';
import type { OrderContext } from '@tandian/server/modules/orders/orderTypeHandler';
import type { DevContext } from '../server/createDevContext';
import type { DemoMerchant } from './demoMerchants';

export interface SeededMerchant extends DemoMerchant {
  id: string;
  owner: Actor;
}

/** What every seed step receives. */
export interface SeedContext {
  server: DevContext & OrderContext;
  /** The test logins. */
  consumer: Actor;
  owner: Actor;
  admin: Actor;
  /** Fictional customers. */
  customers: Actor[];
  merchants: SeededMerchant[];
  /** Returns a public photo's media id. `picture` is an emoji, optionally followed by a space and a photo's name. */
  getPhoto(picture: string): Promise<string>;
}

export function getSeededMerchant(seed: SeedContext, nameEn: string): SeededMerchant {
  const merchant = seed.merchants.find((candidate) => candidate.nameEn === nameEn);
  if (!merchant) {
    throw new Error(`No demo merchant has nameEn ${nameEn}`);
  }
  return merchant;
}

/** Indexes `items` as if the array repeated without end. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

/** Runs `operation` with the clock moved back, so that its rows are dated in the past. */
export async function runMinutesAgo<Result>(
  { server: { clock } }: SeedContext,
  minuteCount: number,
  operation: () => Promise<Result>,
): Promise<Result> {
  clock.advanceSeconds(-60 * minuteCount);
  try {
    return await operation();
  } finally {
    clock.advanceSeconds(60 * minuteCount);
  }
}
