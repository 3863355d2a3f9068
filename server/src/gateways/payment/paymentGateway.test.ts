import { randomBytes } from 'node:crypto';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { FakePaymentGateway } from '../../../../dev/fakes/fakePaymentGateway';
import { startProviderSimulator } from '../../../../dev/simulator/startProviderSimulator';
import { getRefundedAmount } from '../../../../dev/simulator/tradeLedger';
import { systemClock } from '../../infrastructure/clock';
import { createPaymentGateways } from './createPaymentGateways';

const simulator = await startProviderSimulator();
const realGateways = createPaymentGateways(
  { ...simulator.settings, PAYMENT_TIMEOUT_MS: '2000' },
  'https://api.example',
  systemClock,
);

afterAll(simulator.stop);
afterEach(() => vi.unstubAllEnvs());

function createSimulatedProvider(method) {
  return {
    gateway: realGateways[method],
    payTrade(_request, parameters, notificationOptions?) {
      const trade = Object.assign(simulator[method].openTrade(parameters), { status: 'paid' });
      return simulator[method].buildNotification(trade, notificationOptions);
    },
    openTrade: (parameters) => simulator[method].openTrade(parameters),
    getRefundedAmount: (tradeNumber) => getRefundedAmount(simulator.ledger.get(tradeNumber)),
  };
}

function createFakeProvider() {
  const gateway = new FakePaymentGateway('wechat');
  return {
    gateway,
    payTrade(request) {
      gateway.payTrade(request);
      return { headers: {}, rawBody: request.tradeNumber };
    },
    openTrade: () => undefined,
    getRefundedAmount: (tradeNumber) => gateway.getRefundedAmount(tradeNumber),
  };
}

function buildRequest(overrides = {}) {
  return {
    tradeNumber: randomBytes(16).toString('hex'),
    title: 'Set for two',
    amount: 1070,
    currency: 'CNY',
    expiresAt: '2027-03-01T04:15:00.000Z',
    ...overrides,
  };
}

async function createPaidTrade(provider, notificationOptions?, requestOverrides?) {
  const request = buildRequest(requestOverrides);
  const notification = provider.payTrade(request, await provider.gateway.createPayment(request), notificationOptions);
  const { tradeNumber } = request;
  const refund = {
    tradeNumber,
    refundNumber: randomBytes(16).toString('hex'),
    amount: 500,
    paidAmount: 1070,
    currency: 'CNY',
  };
  return { tradeNumber, notification, refund };
}

describe.each([
  ['wechat', createSimulatedProvider('wechat')],
  ['alipay', createSimulatedProvider('alipay')],
  ['fake', createFakeProvider()],
])('contract: %s', (_name, provider) => {
  const { gateway } = provider;

  it('verifies the notification of a payment', async () => {
    const { tradeNumber, notification } = await createPaidTrade(provider);

    expect(gateway.verifyNotification(notification)).toEqual({
      tradeNumber,
      amount: 1070,
      currency: 'CNY',
      payRef: expect.any(String),
    });
  });

  it('reports the same payment by query', async () => {
    const { tradeNumber, notification } = await createPaidTrade(provider);

    expect(await gateway.queryPayment(tradeNumber)).toEqual({
      status: 'paid',
      payment: gateway.verifyNotification(notification),
    });
  });

  it('reports a trade that does not exist yet as absent', async () => {
    expect(await gateway.queryPayment(buildRequest().tradeNumber)).toEqual({ status: 'absent' });
  });

  it('accepts a title with %, + and 200 Chinese characters', async () => {
    const { tradeNumber, notification } = await createPaidTrade(
      provider,
      {},
      { title: `50% off + ${'辣'.repeat(200)}` },
    );

    expect(gateway.verifyNotification(notification)).toMatchObject({ tradeNumber });
  });

  it('refuses a currency other than CNY', async () => {
    await expect(gateway.createPayment(buildRequest({ currency: 'JPY' }))).rejects.toThrow('currency must be CNY');
  });

  it('closes an unpaid trade', async () => {
    const request = buildRequest();
    provider.openTrade(await gateway.createPayment(request));

    await gateway.closePayment(request.tradeNumber);

    expect(await gateway.queryPayment(request.tradeNumber)).toEqual({ status: 'closed' });
  });

  it('refuses to close a paid trade', async () => {
    await expect(gateway.closePayment((await createPaidTrade(provider)).tradeNumber)).rejects.toThrow();
  });

  it('knows no refund before it is requested', async () => {
    expect(await gateway.queryRefund((await createPaidTrade(provider)).refund)).toBeNull();
  });

  it('reports a requested refund as succeeded', async () => {
    const { refund } = await createPaidTrade(provider);
    await gateway.requestRefund(refund);

    expect(await gateway.queryRefund(refund)).toEqual({ status: 'succeeded' });
  });

  it('refunds once for a repeated refund number', async () => {
    const { tradeNumber, refund } = await createPaidTrade(provider);

    await gateway.requestRefund(refund);
    await gateway.requestRefund(refund);

    expect(provider.getRefundedAmount(tradeNumber)).toBe(500);
  });

  it('fails a refund that exceeds the payment', async () => {
    const { refund } = await createPaidTrade(provider);

    expect(await gateway.requestRefund({ ...refund, amount: 1071 })).toMatchObject({ status: 'failed' });
  });
});

describe.each(['wechat', 'alipay'])('real adapter: %s', (method) => {
  const provider = createSimulatedProvider(method);
  const { gateway } = provider;

  it('rejects a forged notification', async () => {
    const { notification } = await createPaidTrade(provider, { signingKey: simulator.keys.merchant.privateKey });

    expect(() => gateway.verifyNotification(notification)).toThrow(/sign/i);
  });

  it('rejects an altered notification', async () => {
    const { notification } = await createPaidTrade(provider);

    expect(() =>
      gateway.verifyNotification({ ...notification, rawBody: notification.rawBody.replace(/\d/, '$&0') }),
    ).toThrow(/sign/i);
  });

  it('rejects a notification for another account', async () => {
    const { notification } = await createPaidTrade(provider, { fields: { mchid: '2', seller_id: '2' } });

    expect(() => gateway.verifyNotification(notification)).toThrow('not the configured account');
  });

  it('rejects an unsigned query response', async () => {
    simulator.replaceNextResponse(200, { trade_state: 'CLOSED', trade_status: 'TRADE_CLOSED' });

    await expect(gateway.queryPayment(buildRequest().tradeNumber)).rejects.toThrow();
  });

  it('sends the right deadline from a server outside UTC+8', async () => {
    vi.stubEnv('TZ', 'America/New_York');
    const request = buildRequest();

    const trade = provider.openTrade(await gateway.createPayment(request));

    expect(trade.expiresAt.toISOString()).toBe(request.expiresAt);
  });
});

it('rejects a stale WeChat Pay notification', async () => {
  const { notification } = await createPaidTrade(createSimulatedProvider('wechat'), {
    sentAt: new Date(Date.now() - 301_000),
  });

  expect(() => realGateways.wechat.verifyNotification(notification)).toThrow('Wechatpay-Timestamp');
});

it('does not read an Alipay refund notification as a payment', async () => {
  const { notification } = await createPaidTrade(createSimulatedProvider('alipay'), {
    fields: { refund_fee: '5.00', out_biz_no: '1' },
  });

  expect(realGateways.alipay.verifyNotification(notification)).toBeNull();
});

it('leaves a provider with no settings unavailable', () => {
  expect(createPaymentGateways({}, 'https://api.example', systemClock)).toEqual({});
});

it('names the missing settings of a partly configured provider', () => {
  expect(() => createPaymentGateways({ ALIPAY_APP_ID: '1' }, 'https://api.example', systemClock)).toThrow(
    'ALIPAY_SELLER_ID is required',
  );
});
