import { test as baseTest } from '@playwright/test';
import { seedDemoData } from '../../dev/seed/seedDemoData';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';

export const test = baseTest.extend({
  /** A server whose database has only the migrations. */
  emptyServer: async ({}, runTest) => {
    const server = await startTemporaryServer();
    await runTest(server);
    await server.stop();
  },
  /** A server with the demo seed, shared by the tests of one worker. */
  demoServer: [
    async ({}, runTests) => {
      const server = await startTemporaryServer();
      await seedDemoData(server.context);
      await runTests(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});
