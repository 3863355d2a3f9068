import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentParameters, PayMethod } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { Clock } from '../../infrastructure/clock';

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

/** Alipay creates a trade only when the buyer confirms, so an `absent` one stays payable until its deadline. */
export type TradeState = { status: 'paid'; payment: VerifiedPayment } | { status: 'absent' | 'unpaid' | 'closed' };

export interface RefundRequest {
  tradeNumber: string;
  /** One number refunds once, however often it is sent. */
  refundNumber: string;
  amount: number;
  /** The trade's whole amount. */
  paidAmount: number;
  currency: string;
}

export type RefundState = { status: 'pending' | 'succeeded' } | { status: 'failed'; failureCode: string };

/** The one failure after which a retry needs a new refund number. */
export const CLOSED_REFUND_CODE = 'CLOSED';

export interface GatewayOptions {
  baseUrl: string;
  notificationUrl: string;
  timeoutMs: number;
  clock: Clock;
}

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
  requestRefund(request: RefundRequest): Promise<RefundState>;
  /** Null when the provider reports no such refund, so the request can be sent again. */
  queryRefund(request: RefundRequest): Promise<RefundState | null>;
  /** The provider's minimum interval between refunds of one trade. */
  refundIntervalSeconds: number;
}

/** A method that the operator has not configured is absent. */
export type PaymentGateways = Partial<Record<PayMethod, PaymentGateway>>;

export function getNotificationPath(method: PayMethod): string {
  return `/payments/${method}/notifications`;
}

export function getPaymentGateway(gateways: PaymentGateways, method: PayMethod): PaymentGateway {
  const gateway = gateways[method];
  if (!gateway) {
    throw new ApiError('payment_method_unavailable', `method ${method} is not configured`);
  }
  return gateway;
}
