import { formatDecimalAmount, parseAmount, PAYMENT_CURRENCY } from '@tandian/contracts';
import { AlipayRequestError, AlipaySdk } from 'alipay-sdk';
import { z } from 'zod';
import type { GatewayOptions, PaymentGateway, VerifiedPayment } from './paymentGateway';
import { assertPaymentCurrency, formatChinaTime, truncateTitle } from './providerFormats';

const TIME_FORMAT = 'YYYY-MM-DD HH:mm:ss';
const PAID_STATUSES = ['TRADE_SUCCESS', 'TRADE_FINISHED'];
/** A partial refund's notification also has the status TRADE_SUCCESS. Only these fields distinguish it. */
const REFUND_FIELDS = ['out_biz_no', 'gmt_refund', 'refund_fee'];

export interface AlipayOptions extends GatewayOptions {
  appId: string;
  sellerId: string;
  /** PKCS #8. */
  privateKey: string;
  /** Alipay's key, not the application's. */
  alipayPublicKey: string;
}

const tradeStatusSchema = z.object({ trade_status: z.enum(['WAIT_BUYER_PAY', 'TRADE_CLOSED', ...PAID_STATUSES]) });
const paidTradeSchema = z.object({
  out_trade_no: z.string(),
  trade_no: z.string(),
  total_amount: z.coerce
    .string()
    .transform((text) => parseAmount(text, PAYMENT_CURRENCY))
    .pipe(z.int()),
});

function toPayment(data: unknown): VerifiedPayment {
  const trade = paidTradeSchema.parse(data);
  return {
    tradeNumber: trade.out_trade_no,
    payRef: trade.trade_no,
    amount: trade.total_amount,
    currency: PAYMENT_CURRENCY,
  };
}

function getErrorCode(error: unknown): string | undefined {
  return error instanceof AlipayRequestError ? error.code : undefined;
}

export function createAlipayGateway(options: AlipayOptions): PaymentGateway {
  const { appId, sellerId, privateKey, alipayPublicKey } = options;
  const sdk = new AlipaySdk({
    appId,
    privateKey,
    alipayPublicKey,
    keyType: 'PKCS8',
    endpoint: options.baseUrl,
    timeout: options.timeoutMs,
  });

  /** The SDK verifies the signature of every successful response. */
  async function callTradeApi(path: string, body: object): Promise<Record<string, unknown>> {
    const { data } = await sdk.curl<Record<string, unknown>>('POST', `/v3/alipay/trade/${path}`, { body });
    return data;
  }

  return {
    refundIntervalSeconds: 3,

    async createPayment({ tradeNumber, title, amount, currency, expiresAt }) {
      assertPaymentCurrency(currency);
      const orderString = sdk.sdkExecute('alipay.trade.app.pay', {
        timestamp: formatChinaTime(options.clock.now(), TIME_FORMAT),
        notifyUrl: options.notificationUrl,
        bizContent: {
          out_trade_no: tradeNumber,
          total_amount: formatDecimalAmount(amount, currency),
          subject: truncateTitle(title.replace(/[/=&]/g, ' ')),
          product_code: 'QUICK_MSECURITY_PAY',
          time_expire: formatChinaTime(expiresAt, TIME_FORMAT),
        },
      });
      return { method: 'alipay', orderString };
    },

    verifyNotification({ rawBody }) {
      const fields = Object.fromEntries(new URLSearchParams(rawBody));
      // The SDK would otherwise use whichever algorithm the sender names.
      if (fields.sign_type !== 'RSA2' || !sdk.checkNotifySignV2(fields)) {
        throw new Error('sign is not a valid RSA2 signature');
      }
      if (fields.app_id !== appId || fields.seller_id !== sellerId) {
        throw new Error(`app_id ${fields.app_id} and seller_id ${fields.seller_id} are not the configured account`);
      }
      const isPayment =
        PAID_STATUSES.includes(fields.trade_status ?? '') && !REFUND_FIELDS.some((name) => name in fields);
      return isPayment ? toPayment(fields) : null;
    },

    buildAcknowledgement(isAccepted) {
      return isAccepted ? { status: 200, body: 'success' } : { status: 400, body: 'fail' };
    },

    async queryPayment(tradeNumber) {
      try {
        const data = await callTradeApi('query', { out_trade_no: tradeNumber });
        const tradeStatus = tradeStatusSchema.parse(data).trade_status;
        if (PAID_STATUSES.includes(tradeStatus)) {
          return { status: 'paid', payment: toPayment(data) };
        }
        return { status: tradeStatus === 'TRADE_CLOSED' ? 'closed' : 'unpaid' };
      } catch (error) {
        if (getErrorCode(error) === 'ACQ.TRADE_NOT_EXIST') {
          return { status: 'absent' };
        }
        throw error;
      }
    },

    async closePayment(tradeNumber) {
      await callTradeApi('close', { out_trade_no: tradeNumber });
    },

    async requestRefund({ tradeNumber, refundNumber, amount, currency }) {
      try {
        const data = await callTradeApi('refund', {
          out_trade_no: tradeNumber,
          out_request_no: refundNumber,
          refund_amount: formatDecimalAmount(amount, currency),
        });
        return { status: data.fund_change === 'Y' ? 'succeeded' : 'pending' };
      } catch (error) {
        const failureCode = getErrorCode(error);
        if (failureCode?.startsWith('ACQ.') && failureCode !== 'ACQ.SYSTEM_ERROR') {
          return { status: 'failed', failureCode };
        }
        throw error;
      }
    },

    async queryRefund({ tradeNumber, refundNumber }) {
      const data = await callTradeApi('fastpay/refund/query', {
        out_trade_no: tradeNumber,
        out_request_no: refundNumber,
      });
      return data.refund_status === 'REFUND_SUCCESS' ? { status: 'succeeded' } : null;
    },
  };
}
