import type { Order, OrderSelection, QuoteRequest } from '@tandian/contracts';
import type { Actor } from '@tandian/server/infrastructure/context';
import type { SeedContext } from './seedContext';
import { createPaidOrder } from './seedOrders';

/** A paid order that leaves the buyer's red packets in their wallet. */
export function createFullPriceOrder(seed: SeedContext, buyer: Actor, selection: OrderSelection): Promise<Order> {
  const request: QuoteRequest = { ...selection, redPacketId: null };
  return createPaidOrder(seed, buyer, request);
}
