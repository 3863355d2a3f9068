import { test as serverTest } from '../support/fixtures';
import { prepareScreenData } from './demoData';
import { createScreenVisitor } from './visitScreens';

export const test = serverTest.extend({
  geolocation: { latitude: 31.2262, longitude: 121.4465 },
  permissions: ['geolocation'],
  routeParameters: [
    async ({ demoServer }, runTests) => runTests(await prepareScreenData(demoServer.context)),
    { scope: 'worker' },
  ],
  visitScreens: ({ page, demoServer, routeParameters, locale }, runTest) =>
    runTest(createScreenVisitor(page, demoServer, routeParameters, locale)),
});
