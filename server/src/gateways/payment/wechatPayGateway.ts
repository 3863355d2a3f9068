import { Aes, Formatter, Rsa, Wechatpay } from 'wechatpay-axios-plugin';
import { z } from 'zod';
import type { GatewayOptions, PaymentGateway, ProviderNotification, RefundState, TradeState } from './paymentGateway';
import { assertPaymentCurrency, formatChinaTime, truncateTitle } from './providerFormats';

const MAX_CLOCK_SKEW_SECONDS = 300;
const TRADE_PATH = 'v3/pay/transactions/out-trade-no/{out_trade_no}';
const REFUNDS_PATH = 'v3/refund/domestic/refunds';
/** Repeating the request cannot succeed until an operator acts. */
const FINAL_REFUND_ERROR_CODES = [
  'NOT_ENOUGH',
  'USER_ACCOUNT_ABNORMAL',
  'RESOURCE_NOT_EXISTS',
  'PARAM_ERROR',
  'INVALID_REQUEST',
  'NO_AUTH',
];

export interface WechatPayOptions extends GatewayOptions {
  appId: string;
  merchantId: string;
  certificateSerial: string;
  privateKey: string;
  apiV3Key: string;
  /** WeChat Pay's verification keys by key id. Requests name the first one. */
  publicKeys: Record<string, string>;
}

const errorSchema = z.object({
  response: z.object({ status: z.int().min(400), data: z.object({ code: z.string() }) }),
});
const paidTransactionSchema = z.object({
  appid: z.string(),
  mchid: z.string(),
  out_trade_no: z.string(),
  transaction_id: z.string(),
  amount: z.object({ total: z.int(), currency: z.string() }),
});
const envelopeSchema = z.object({
  event_type: z.string(),
  resource: z.object({ ciphertext: z.string(), nonce: z.string(), associated_data: z.string().default('') }),
});

function getErrorCode(error: unknown): string | undefined {
  return errorSchema.safeParse(error).data?.response.data.code;
}

function toTradeState(options: WechatPayOptions, data: unknown): TradeState {
  const tradeState = z.object({ trade_state: z.string() }).parse(data).trade_state;
  if (tradeState === 'NOTPAY' || tradeState === 'CLOSED') {
    return { status: tradeState === 'NOTPAY' ? 'unpaid' : 'closed' };
  }
  if (tradeState !== 'SUCCESS' && tradeState !== 'REFUND') {
    throw new Error(`trade_state ${tradeState} is not conclusive`);
  }
  const { appid, mchid, amount, out_trade_no: tradeNumber, transaction_id: payRef } = paidTransactionSchema.parse(data);
  if (appid !== options.appId || mchid !== options.merchantId) {
    throw new Error(`appid ${appid} and mchid ${mchid} are not the configured account`);
  }
  return { status: 'paid', payment: { tradeNumber, payRef, amount: amount.total, currency: amount.currency } };
}

function toRefundState(data: unknown): RefundState {
  const { status } = z.object({ status: z.enum(['SUCCESS', 'PROCESSING', 'CLOSED', 'ABNORMAL']) }).parse(data);
  if (status === 'SUCCESS' || status === 'PROCESSING') {
    return { status: status === 'SUCCESS' ? 'succeeded' : 'pending' };
  }
  return { status: 'failed', failureCode: status };
}

function assertSignedByProvider(options: WechatPayOptions, { headers, rawBody }: ProviderNotification): void {
  const timestamp = Number(headers['wechatpay-timestamp']);
  const isRecent = Math.abs(options.clock.now().getTime() / 1000 - timestamp) <= MAX_CLOCK_SKEW_SECONDS;
  if (!isRecent) {
    throw new Error(`Wechatpay-Timestamp ${timestamp} is over ${MAX_CLOCK_SKEW_SECONDS} s from the server's time`);
  }
  const publicKey = options.publicKeys[String(headers['wechatpay-serial'])];
  const message = Formatter.response(timestamp, String(headers['wechatpay-nonce']), rawBody);
  if (!publicKey || !Rsa.verify(message, String(headers['wechatpay-signature']), publicKey)) {
    throw new Error('Wechatpay-Signature is invalid for Wechatpay-Serial');
  }
}

export function createWechatPayGateway(options: WechatPayOptions): PaymentGateway {
  const { appId, merchantId: mchid, privateKey, publicKeys } = options;
  // The client verifies the signature of every successful response.
  const client = new Wechatpay({
    mchid,
    privateKey,
    serial: options.certificateSerial,
    certs: publicKeys,
    baseURL: options.baseUrl,
    timeout: options.timeoutMs,
    proxy: false,
    headers: { 'Wechatpay-Serial': Object.keys(publicKeys)[0] },
  });

  return {
    refundIntervalSeconds: 60,

    async createPayment({ tradeNumber, title, amount, currency, expiresAt }) {
      assertPaymentCurrency(currency);
      const { data } = await client.chain('v3/pay/transactions/app').post({
        appid: appId,
        mchid,
        description: truncateTitle(title),
        out_trade_no: tradeNumber,
        time_expire: formatChinaTime(expiresAt, 'YYYY-MM-DDTHH:mm:ssZ'),
        notify_url: options.notificationUrl,
        amount: { total: amount, currency },
      });
      const prepayId = z.object({ prepay_id: z.string() }).parse(data).prepay_id;
      const timeStamp = String(Formatter.timestamp());
      const nonceStr = Formatter.nonce();
      const sign = Rsa.sign(Formatter.joinedByLineFeed(appId, timeStamp, nonceStr, prepayId), privateKey);
      return { method: 'wechat', appId, partnerId: mchid, prepayId, package: 'Sign=WXPay', nonceStr, timeStamp, sign };
    },

    verifyNotification(notification) {
      assertSignedByProvider(options, notification);
      const { event_type: eventType, resource } = envelopeSchema.parse(JSON.parse(notification.rawBody));
      if (eventType !== 'TRANSACTION.SUCCESS') {
        return null;
      }
      const plaintext = Aes.AesGcm.decrypt(
        resource.ciphertext,
        options.apiV3Key,
        resource.nonce,
        resource.associated_data,
      );
      const trade = toTradeState(options, JSON.parse(plaintext));
      return trade.status === 'paid' ? trade.payment : null;
    },

    buildAcknowledgement(isAccepted) {
      return isAccepted ? { status: 204, body: '' } : { status: 400, body: { code: 'FAIL', message: 'rejected' } };
    },

    async queryPayment(tradeNumber) {
      try {
        const { data } = await client.chain(TRADE_PATH).get({ out_trade_no: tradeNumber, params: { mchid } });
        return toTradeState(options, data);
      } catch (error) {
        if (getErrorCode(error) === 'ORDER_NOT_EXIST') {
          return { status: 'absent' };
        }
        throw error;
      }
    },

    async closePayment(tradeNumber) {
      await client.chain(`${TRADE_PATH}/close`).post({ mchid }, { out_trade_no: tradeNumber });
    },

    async requestRefund({ tradeNumber, refundNumber, amount, paidAmount, currency }) {
      try {
        const { data } = await client.chain(REFUNDS_PATH).post({
          out_trade_no: tradeNumber,
          out_refund_no: refundNumber,
          amount: { refund: amount, total: paidAmount, currency },
        });
        return toRefundState(data);
      } catch (error) {
        const failureCode = getErrorCode(error);
        if (failureCode && FINAL_REFUND_ERROR_CODES.includes(failureCode)) {
          return { status: 'failed', failureCode };
        }
        throw error;
      }
    },

    async queryRefund({ refundNumber }) {
      try {
        const { data } = await client.chain(`${REFUNDS_PATH}/{out_refund_no}`).get({ out_refund_no: refundNumber });
        return toRefundState(data);
      } catch (error) {
        if (getErrorCode(error) === 'RESOURCE_NOT_EXISTS') {
          return null;
        }
        throw error;
      }
    },
  };
}
