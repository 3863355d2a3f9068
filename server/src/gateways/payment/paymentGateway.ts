import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentParameters, PayMethod } from '@tandian/contracts';

export interface PaymentRequest {
  tradeNumber: string;
  title: string;
  amount: number;
  currency: string;
  expiresAt: string;
}

/** A payment that the provider has confirmed under its signature. */
export interface VerifiedPayment {
  tradeNumber: string;
  payRef: string;
  amount: number;
  currency: string;
}

export type TradeState = { status: 'paid'; payment: VerifiedPayment } | { status: 'unpaid' | 'closed' };

export interface ProviderNotification {
  headers: IncomingHttpHeaders;
  rawBody: string;
}

/** A rejected call means that the result is unknown, never that the trade is unpaid. */
export interface PaymentGateway {
  createPayment(request: PaymentRequest): Promise<PaymentParameters>;
  /** Throws for an invalid notification. Returns null for a valid one that reports no payment. */
  verifyNotification(notification: ProviderNotification): VerifiedPayment | null;
  buildAcknowledgement(isAccepted: boolean): { status: number; body: string | object };
  queryPayment(tradeNumber: string): Promise<TradeState>;
  closePayment(tradeNumber: string): Promise<void>;
}

/** A method that the operator has not configured is absent. */
export type PaymentGateways = Partial<Record<PayMethod, PaymentGateway>>;

export function getNotificationPath(method: PayMethod): string {
  return `/payments/${method}/notifications`;
}
