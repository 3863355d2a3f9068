import { test as baseTest } from '@playwright/test';
import { toInstant, toLocalDate } from '@tandian/contracts';
import { seedDemoData } from '../../dev/seed/seedDemoData';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';

export const DEMO_TIME_ZONE = 'Asia/Shanghai';

export const test = baseTest.extend({
  /** A server whose database has only the migrations. */
  emptyServer: async ({}, runTest) => {
    const server = await startTemporaryServer();
    await runTest(server);
    await server.stop();
  },
  /** A server with the demo seed, one for each worker. Its clock starts at noon, when merchants are open. */
  demoServer: [
    async ({}, runTests) => {
      const server = await startTemporaryServer();
      const { clock } = server.context;
      clock.setTime(toInstant(toLocalDate(clock.now(), DEMO_TIME_ZONE), '12:00', DEMO_TIME_ZONE));
      await seedDemoData(server.context);
      await runTests(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});
