import { once } from 'node:events';
import { createServer } from './createServer';
import { createFileMediaStorage, mediaSettingsSchema } from './gateways/mediaStorage/fileMediaStorage';
import { createPaymentGateways } from './gateways/payment/createPaymentGateways';
import { createSocketPushGateway } from './gateways/push/socketPushGateway';
import { createHttpSmsGateway, smsSettingsSchema } from './gateways/sms/httpSmsGateway';
import { createPmtilesSource, tileSettingsSchema } from './gateways/tiles/pmtilesSource';
import { createHttpViolationSource, violationSettingsSchema } from './gateways/violation/httpViolationSource';
import { systemClock } from './infrastructure/clock';
import { parseSettings, serverSettingsSchema, toServerConfig } from './infrastructure/config';
import { connectDatabase } from './infrastructure/database';
import { createLogger } from './infrastructure/logger';
import { createMetricsServer } from './infrastructure/metrics';
import { exitWithError } from './infrastructure/process';
import { migrateDatabase } from './migrateDatabase';

const settingsSchema = serverSettingsSchema.extend({
  ...smsSettingsSchema.shape,
  ...mediaSettingsSchema.shape,
  ...tileSettingsSchema.shape,
  ...violationSettingsSchema.shape,
});

async function main(): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  const config = toServerConfig(settings);
  const payments = createPaymentGateways(process.env, config.publicUrl, systemClock);
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = await connectDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(pool, logger);

  const server = await createServer({
    pool,
    logger,
    clock: systemClock,
    config,
    gateways: {
      sms: createHttpSmsGateway(settings),
      payments,
      tiles: await createPmtilesSource(settings.TILE_DIRECTORY),
      push: createSocketPushGateway(),
      violations: createHttpViolationSource(settings),
      mediaStorage: createFileMediaStorage(settings.MEDIA_DIRECTORY),
    },
  });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const metricsServer = createMetricsServer(server.httpServer, pool);
  if (settings.METRICS_PORT !== undefined) {
    await once(metricsServer.listen(settings.METRICS_PORT, settings.METRICS_HOST), 'listening');
  }
  server.jobRunner.start();
  await once(server.httpServer.listen(settings.PORT, settings.HOST), 'listening');
  logger.info({ address: server.httpServer.address(), metricsAddress: metricsServer.address() }, 'listening');

  await stopSignal;
  logger.info('draining');
  await server.close();
  metricsServer.close();
  await pool.end();
}

main().catch(exitWithError);
