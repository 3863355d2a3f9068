import { createFileMediaStorage } from '@tandian/server/gateways/mediaStorage/fileMediaStorage';
import type { ServerContext } from '@tandian/server/infrastructure/context';
import { connectDatabase } from '@tandian/server/infrastructure/database';
import { createLogger } from '@tandian/server/infrastructure/logger';
import { createDevPushGateway } from '../fakes/devPushGateway';
import { createDevTileSource } from '../fakes/devTileSource';
import { FakeClock } from '../fakes/fakeClock';
import { FakePaymentGateway } from '../fakes/fakePaymentGateway';
import { FakeSmsGateway } from '../fakes/fakeSmsGateway';
import { createFakeViolationSource } from '../fakes/fakeViolationSource';

export async function createDevContext(databaseUrl: string, mediaDirectory: string) {
  const logger = createLogger(process.env.LOG_LEVEL ?? 'error');
  return {
    pool: await connectDatabase(databaseUrl, logger),
    logger,
    clock: new FakeClock(),
    config: {
      // Set once the port is known.
      publicUrl: '',
      authSecret: 'development-only-secret',
      trustedProxyCount: 0,
      smsAllowedCountries: ['CN'],
      addressLimitMultiplier: 10_000,
    },
    gateways: {
      sms: new FakeSmsGateway(),
      payments: { wechat: new FakePaymentGateway('wechat'), alipay: new FakePaymentGateway('alipay') },
      mediaStorage: createFileMediaStorage(mediaDirectory),
      tiles: await createDevTileSource(process.env.DEMO_DATA_DIRECTORY),
      push: createDevPushGateway(),
      violations: createFakeViolationSource(),
    },
  } satisfies ServerContext;
}

export type DevContext = Awaited<ReturnType<typeof createDevContext>>;
