import { createCipheriv, type KeyObject, randomBytes } from 'node:crypto';
import { type Response, Router } from 'express';
import { joinLines, type NotificationOptions, signText, type SimulatorKeys, verifyText } from './signatures';
import { applyRefund, ProviderError, type Trade, type TradeLedger } from './tradeLedger';

export const WECHAT_ACCOUNT = { appid: 'wx0000000000000001', mchid: '1900000001' };
export const WECHAT_KEY_ID = 'PUB_KEY_ID_0001';
const TRADE_STATES = { unpaid: 'NOTPAY', paid: 'SUCCESS', closed: 'CLOSED' };

function describeTrade(trade: Trade) {
  return {
    ...WECHAT_ACCOUNT,
    out_trade_no: trade.tradeNumber,
    trade_state: trade.refunds.size > 0 ? 'REFUND' : TRADE_STATES[trade.status],
    ...(trade.status === 'paid' && {
      transaction_id: `42${trade.tradeNumber}`,
      amount: { total: trade.amount, currency: 'CNY' },
    }),
  };
}

function buildSignedHeaders(body: string, signingKey: KeyObject, sentAt: Date): Record<string, string> {
  const timestamp = String(Math.floor(sentAt.getTime() / 1000));
  const nonce = randomBytes(16).toString('hex');
  return {
    'content-type': 'application/json',
    'wechatpay-serial': WECHAT_KEY_ID,
    'wechatpay-timestamp': timestamp,
    'wechatpay-nonce': nonce,
    'wechatpay-signature': signText(joinLines(timestamp, nonce, body), signingKey),
  };
}

export function createWechatPaySimulator(ledger: TradeLedger, keys: SimulatorKeys, apiV3Key: string) {
  function sendSigned(response: Response, data?: object): void {
    const body = data ? JSON.stringify(data) : '';
    response.writeHead(data ? 200 : 204, buildSignedHeaders(body, keys.provider.privateKey, new Date())).end(body);
  }

  function getTrade(tradeNumber: string): Trade {
    const trade = ledger.get(tradeNumber);
    if (!trade) {
      throw new ProviderError(404, 'ORDER_NOT_EXIST');
    }
    return trade;
  }

  const router = Router();
  router.use((request, _response, next) => {
    const pairs = Array.from((request.headers.authorization ?? '').matchAll(/(\w+)="([^"]*)"/g), (match) =>
      match.slice(1),
    );
    const { timestamp, nonce_str: nonce, signature } = Object.fromEntries(pairs);
    const message = joinLines(request.method, request.originalUrl, timestamp, nonce, request.body ?? '');
    next(verifyText(message, signature, keys.merchant.publicKey) ? undefined : new ProviderError(401, 'SIGN_ERROR'));
  });
  router.post('/pay/transactions/app', (request, response) => {
    const { out_trade_no: tradeNumber, description: title, amount, ...body } = JSON.parse(request.body);
    if (
      !/^[\w|*-]{6,32}$/.test(tradeNumber) ||
      Buffer.byteLength(title) > 127 ||
      !body.time_expire.endsWith('+08:00')
    ) {
      throw new ProviderError(400, 'PARAM_ERROR');
    }
    if (!ledger.has(tradeNumber)) {
      ledger.set(tradeNumber, {
        tradeNumber,
        title,
        amount: amount.total,
        notificationUrl: body.notify_url,
        expiresAt: new Date(body.time_expire),
        status: 'unpaid',
        refunds: new Map(),
      });
    }
    sendSigned(response, { prepay_id: `wx${tradeNumber}` });
  });
  router.get('/pay/transactions/out-trade-no/:tradeNumber', (request, response) => {
    sendSigned(response, describeTrade(getTrade(request.params.tradeNumber)));
  });
  router.post('/pay/transactions/out-trade-no/:tradeNumber/close', (request, response) => {
    const trade = getTrade(request.params.tradeNumber);
    if (trade.status === 'paid') {
      throw new ProviderError(400, 'ORDER_PAID');
    }
    trade.status = 'closed';
    sendSigned(response);
  });
  router.post('/refund/domestic/refunds', (request, response) => {
    const body = JSON.parse(request.body);
    const trade = getTrade(body.out_trade_no);
    if (body.amount.total !== trade.amount || !applyRefund(trade, body.out_refund_no, body.amount.refund)) {
      throw new ProviderError(400, 'INVALID_REQUEST');
    }
    sendSigned(response, { out_refund_no: body.out_refund_no, status: 'PROCESSING' });
  });
  router.get('/refund/domestic/refunds/:refundNumber', ({ params: { refundNumber } }, response) => {
    if (![...ledger.values()].some((trade) => trade.refunds.has(refundNumber))) {
      throw new ProviderError(404, 'RESOURCE_NOT_EXISTS');
    }
    sendSigned(response, { out_refund_no: refundNumber, status: 'SUCCESS' });
  });

  return {
    router,

    /** Checks the launch parameters as the WeChat app does, and returns their trade. */
    openTrade({ appId, timeStamp, nonceStr, prepayId = '', sign }: Record<string, string>): Trade {
      if (!verifyText(joinLines(appId, timeStamp, nonceStr, prepayId), sign, keys.merchant.publicKey)) {
        throw new Error('sign is invalid for the launch parameters');
      }
      return getTrade(prepayId.slice(2));
    },

    buildNotification(
      trade: Trade,
      { fields, signingKey = keys.provider.privateKey, sentAt = new Date() }: NotificationOptions = {},
    ) {
      const nonce = randomBytes(6).toString('hex');
      const cipher = createCipheriv('aes-256-gcm', apiV3Key, nonce).setAAD(Buffer.from('transaction'));
      const ciphertext = Buffer.concat([
        cipher.update(JSON.stringify({ ...describeTrade(trade), ...fields })),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64');
      const rawBody = JSON.stringify({
        event_type: 'TRANSACTION.SUCCESS',
        resource: { algorithm: 'AEAD_AES_256_GCM', ciphertext, nonce, associated_data: 'transaction' },
      });
      return { rawBody, headers: buildSignedHeaders(rawBody, signingKey, sentAt) };
    },
  };
}
