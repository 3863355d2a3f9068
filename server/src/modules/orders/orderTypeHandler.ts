import type { Order, OrderItem, OrderSelection, OrderType } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import type { Actor, ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database';

/** A priced selection. The order stores it as a snapshot. */
export interface OrderDraft<Details = unknown> {
  merchantId: string;
  title: string;
  items: OrderItem[];
  currency: string;
  /** After item promotions. */
  subtotal: number;
  deliveryFee: number;
  /** The discount that the merchant funds. */
  merchantDiscount: number;
  /** One weight for each separately refundable unit. The paid total is allocated in this proportion. */
  unitPrices: number[];
  /** JSON data that only the order type's handler reads. */
  details: Details;
}

export type OrderRow<Details = unknown> = Order & { unitPrices: number[]; details: Details; requestHash: string };

/** The transaction in which an order changes. The order row is locked. */
export interface OrderTransaction {
  client: PoolClient;
  now: Date;
}

/** Everything that differs between order types. `orders` owns the lifecycle and calls these steps. */
interface LifecycleSteps<Selection, Details> {
  /** Identical concurrent requests can share one quote and transaction. The quote must not depend on the buyer. */
  isBatchable?: boolean;
  /** Prices the selection, or throws when it cannot be bought. It writes nothing. */
  buildQuote(database: Database, buyer: Actor, selection: Selection, now: Date): Promise<OrderDraft<Details>>;
  /** Runs when the order is created. It receives one order, unless the type is batchable. */
  reserveInventory(transaction: OrderTransaction, ...orders: OrderRow<Details>[]): Promise<void>;
  /** Runs once, when the order is paid. */
  fulfillOrder(transaction: OrderTransaction, order: OrderRow<Details>): Promise<void>;
  /** Runs before a refund. It throws for a unit that is used, and otherwise blocks its use. */
  revokeFulfillment(transaction: OrderTransaction, order: OrderRow<Details>, unitIndexes: number[]): Promise<void>;
  /** Runs when units are cancelled or refunded. */
  releaseInventory(transaction: OrderTransaction, order: OrderRow<Details>, unitIndexes: number[]): Promise<void>;
}

export type OrderTypeHandler<Type extends OrderType, Details = unknown> = LifecycleSteps<
  Extract<OrderSelection, { type: Type }>,
  Details
>;

export interface OrderContext extends ServerContext {
  orderTypeHandlers: Record<OrderType, LifecycleSteps<OrderSelection, unknown>>;
}
