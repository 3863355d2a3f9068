export interface Trade {
  tradeNumber: string;
  amount: number;
  title: string;
  notificationUrl: string;
  expiresAt: Date;
  status: 'unpaid' | 'paid' | 'closed';
  /** Amounts by refund number. */
  refunds: Map<string, number>;
}

/** Trades by trade number. */
export type TradeLedger = Map<string, Trade>;

/** A refusal with the provider's HTTP status and error code. */
export class ProviderError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export function getRefundedAmount(trade: Trade): number {
  return [...trade.refunds.values()].reduce((sum, amount) => sum + amount, 0);
}

/** Returns false when the trade cannot refund `amount`. A repeated refund number moves no money. */
export function applyRefund(trade: Trade, refundNumber: string, amount: number): boolean {
  if (trade.refunds.has(refundNumber)) {
    return trade.refunds.get(refundNumber) === amount;
  }
  const isRefundable = trade.status === 'paid' && amount > 0 && getRefundedAmount(trade) + amount <= trade.amount;
  if (isRefundable) {
    trade.refunds.set(refundNumber, amount);
  }
  return isRefundable;
}
