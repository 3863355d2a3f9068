import type { PaymentParameters, PayMethod } from '@tandian/contracts';
import type {
  PaymentGateway,
  PaymentRequest,
  ProviderNotification,
  TradeState,
  VerifiedPayment,
} from '@tandian/server/gateways/payment/paymentGateway';

export class FakePaymentGateway implements PaymentGateway {
  private readonly trades = new Map<string, TradeState>();

  constructor(private readonly method: PayMethod) {}

  async createPayment({ tradeNumber }: PaymentRequest): Promise<PaymentParameters> {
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
    return this.trades.get(tradeNumber) ?? { status: 'unpaid' };
  }

  async closePayment(tradeNumber: string): Promise<void> {
    if (this.trades.get(tradeNumber)?.status === 'paid') {
      throw new Error(`tradeNumber ${tradeNumber} is paid and cannot be closed`);
    }
    this.trades.set(tradeNumber, { status: 'closed' });
  }

  /** Acts as the buyer who confirms the payment. */
  payTrade({ tradeNumber, amount, currency }: Omit<VerifiedPayment, 'payRef'>): void {
    this.trades.set(tradeNumber, {
      status: 'paid',
      payment: { tradeNumber, amount, currency, payRef: `fake${tradeNumber.slice(0, 20)}` },
    });
  }
}
