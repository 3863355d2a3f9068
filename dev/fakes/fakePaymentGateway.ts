import { type PaymentParameters, type PayMethod, sumAmounts } from '@tandian/contracts';
import type {
  PaymentGateway,
  PaymentRequest,
  ProviderNotification,
  RefundRequest,
  RefundState,
  TradeState,
  VerifiedPayment,
} from '@tandian/server/gateways/payment/paymentGateway';

import { assertPaymentCurrency } from '@tandian/server/gateways/payment/providerFormats';

export class FakePaymentGateway implements PaymentGateway {
  readonly refundIntervalSeconds = 0;
  private readonly trades = new Map<string, TradeState>();
  private readonly refunds = new Map<string, RefundRequest>();

  constructor(private readonly method: PayMethod) {}

  async createPayment({ tradeNumber, currency }: PaymentRequest): Promise<PaymentParameters> {
    assertPaymentCurrency(currency);
    this.trades.set(tradeNumber, this.trades.get(tradeNumber) ?? { status: 'unpaid' });
    return this.method === 'alipay'
      ? { method: 'alipay', orderString: `out_trade_no=${tradeNumber}&sign=fake` }
      : {
          method: 'wechat',
          appId: 'fake',
          partnerId: 'fake',
          prepayId: tradeNumber,
          package: 'Sign=WXPay',
          nonceStr: 'fake',
          timeStamp: '0',
          sign: 'fake',
        };
  }

  /** The body is a trade number, and it is valid only when that trade is paid. */
  verifyNotification({ rawBody }: ProviderNotification): VerifiedPayment {
    const trade = this.trades.get(rawBody);
    if (trade?.status !== 'paid') {
      throw new Error('The notification names no paid trade');
    }
    return trade.payment;
  }

  buildAcknowledgement(isAccepted: boolean) {
    return { status: isAccepted ? 200 : 400, body: '' };
  }

  async queryPayment(tradeNumber: string): Promise<TradeState> {
    return this.trades.get(tradeNumber) ?? { status: 'absent' };
  }

  async closePayment(tradeNumber: string): Promise<void> {
    if (this.trades.get(tradeNumber)?.status === 'paid') {
      throw new Error(`tradeNumber ${tradeNumber} is paid and cannot be closed`);
    }
    this.trades.set(tradeNumber, { status: 'closed' });
  }

  /** It trusts `paidAmount`, because the dev database outlives this object's trades. */
  async requestRefund(request: RefundRequest): Promise<RefundState> {
    const isRepeat = this.refunds.has(request.refundNumber);
    if (!isRepeat && this.getRefundedAmount(request.tradeNumber) + request.amount > request.paidAmount) {
      return { status: 'failed', failureCode: 'AMOUNT_EXCEEDS_PAYMENT' };
    }
    this.refunds.set(request.refundNumber, request);
    return { status: 'succeeded' };
  }

  async queryRefund({ refundNumber }: RefundRequest): Promise<RefundState | null> {
    return this.refunds.has(refundNumber) ? { status: 'succeeded' } : null;
  }

  getRefundedAmount(tradeNumber: string): number {
    const refunds = [...this.refunds.values()].filter((refund) => refund.tradeNumber === tradeNumber);
    return sumAmounts(refunds.map((refund) => refund.amount));
  }

  /** Acts as the buyer who confirms the payment. */
  payTrade({ tradeNumber, amount, currency }: Omit<VerifiedPayment, 'payRef'>): void {
    this.trades.set(tradeNumber, {
      status: 'paid',
      payment: { tradeNumber, amount, currency, payRef: `fake${tradeNumber.slice(0, 20)}` },
    });
  }
}
