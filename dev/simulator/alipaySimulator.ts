import { randomUUID } from 'node:crypto';
import { type Response, Router } from 'express';
import { joinLines, type NotificationOptions, signText, type SimulatorKeys, verifyText } from './signatures';
import { applyRefund, getRefundedAmount, ProviderError, type Trade, type TradeLedger } from './tradeLedger';

export const ALIPAY_ACCOUNT = { app_id: '2021000000000001', seller_id: '2088000000000001' };
const TRADE_STATUSES = { unpaid: 'WAIT_BUYER_PAY', paid: 'TRADE_SUCCESS', closed: 'TRADE_CLOSED' };

function parseYuan(text: string): number {
  if (!/^\d+\.\d\d$/.test(text)) {
    throw new ProviderError(400, 'ACQ.INVALID_PARAMETER');
  }
  return Number(text.replace('.', ''));
}

function joinSortedFields(fields: Record<string, string>): string {
  return Object.keys(fields)
    .sort()
    .map((name) => `${name}=${fields[name]}`)
    .join('&');
}

function describeTrade(trade: Trade) {
  return {
    out_trade_no: trade.tradeNumber,
    trade_no: `20${trade.tradeNumber}`,
    total_amount: (trade.amount / 100).toFixed(2),
    trade_status: getRefundedAmount(trade) === trade.amount ? 'TRADE_CLOSED' : TRADE_STATUSES[trade.status],
  };
}

export function createAlipaySimulator(ledger: TradeLedger, keys: SimulatorKeys) {
  function sendSigned(response: Response, data: object): void {
    const [timestamp, nonce, body] = [String(Date.now()), randomUUID(), JSON.stringify(data)];
    const signature = signText(joinLines(timestamp, nonce, body), keys.provider.privateKey);
    response
      .writeHead(200, {
        'content-type': 'application/json',
        'alipay-timestamp': timestamp,
        'alipay-nonce': nonce,
        'alipay-signature': signature,
      })
      .end(body);
  }

  function parseTradeRequest(rawBody: string) {
    const body: { out_trade_no: string; out_request_no: string; refund_amount: string } = JSON.parse(rawBody);
    const trade = ledger.get(body.out_trade_no);
    if (!trade) {
      throw new ProviderError(400, 'ACQ.TRADE_NOT_EXIST');
    }
    return { body, trade };
  }

  const router = Router();
  router.use((request, _response, next) => {
    const [, authentication, signature] =
      /^ALIPAY-SHA256withRSA (.+),sign=(.+)$/.exec(request.headers.authorization ?? '') ?? [];
    const message = joinLines(authentication, request.method, request.originalUrl, request.body);
    next(
      verifyText(message, signature, keys.merchant.publicKey) ? undefined : new ProviderError(401, 'invalid-signature'),
    );
  });
  router.post('/query', (request, response) => {
    sendSigned(response, describeTrade(parseTradeRequest(request.body).trade));
  });
  router.post('/close', (request, response) => {
    const { trade } = parseTradeRequest(request.body);
    if (trade.status !== 'unpaid') {
      throw new ProviderError(400, 'ACQ.TRADE_STATUS_ERROR');
    }
    trade.status = 'closed';
    sendSigned(response, { out_trade_no: trade.tradeNumber });
  });
  router.post('/refund', (request, response) => {
    const { body, trade } = parseTradeRequest(request.body);
    const isRepeat = trade.refunds.has(body.out_request_no);
    if (!applyRefund(trade, body.out_request_no, parseYuan(body.refund_amount))) {
      throw new ProviderError(400, 'ACQ.REASON_TRADE_REFUND_FEE_ERR');
    }
    sendSigned(response, { fund_change: isRepeat ? 'N' : 'Y' });
  });
  router.post('/fastpay/refund/query', (request, response) => {
    const { body, trade } = parseTradeRequest(request.body);
    sendSigned(response, trade.refunds.has(body.out_request_no) ? { refund_status: 'REFUND_SUCCESS' } : {});
  });

  return {
    router,

    /** Checks the order string as the Alipay app does. Only now does the trade exist. */
    openTrade({ orderString }: Record<string, string>): Trade {
      const { sign, ...fields } = Object.fromEntries(new URLSearchParams(orderString));
      if (!verifyText(joinSortedFields(fields), sign, keys.merchant.publicKey)) {
        throw new Error('sign is invalid for the order string');
      }
      const content = JSON.parse(fields.biz_content ?? '');
      const trade: Trade = ledger.get(content.out_trade_no) ?? {
        tradeNumber: content.out_trade_no,
        title: content.subject,
        amount: parseYuan(content.total_amount),
        notificationUrl: fields.notify_url ?? '',
        expiresAt: new Date(`${content.time_expire.replace(' ', 'T')}+08:00`),
        status: 'unpaid',
        refunds: new Map(),
      };
      ledger.set(trade.tradeNumber, trade);
      return trade;
    },

    buildNotification(trade: Trade, { fields, signingKey = keys.provider.privateKey }: NotificationOptions = {}) {
      const signedFields = {
        ...ALIPAY_ACCOUNT,
        ...describeTrade(trade),
        subject: trade.title,
        notify_id: randomUUID(),
        ...fields,
      };
      const form = new URLSearchParams({
        ...signedFields,
        sign_type: 'RSA2',
        sign: signText(joinSortedFields(signedFields), signingKey),
      });
      return { rawBody: form.toString(), headers: { 'content-type': 'application/x-www-form-urlencoded' } };
    },
  };
}
