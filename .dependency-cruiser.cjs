const TEST_FILES = '\\.test\\.tsx?$|/tests/|/testing/';

/** A server module imports only from its own row and the rows before it. */
const SERVER_MODULE_ROWS = [
  ['system', 'audit', 'accounts', 'cities', 'media', 'notifications'],
  ['merchants', 'vehicles'],
  ['promotions', 'redPackets', 'memberships', 'bookings', 'queues'],
  ['orders'],
  ['vouchers'],
  ['deals', 'takeout', 'films', 'hotels', 'scanPay', 'campaigns', 'reviews', 'videos'],
];

/** An app directory imports only from itself and the directories before it. */
const APP_LAYERS = ['constants|locales', 'http', 'services', 'stores', 'utils', 'hooks', 'components', 'app'];

module.exports = {
  forbidden: [
    { name: 'no-file-cycle', from: {}, to: { circular: true } },
    { name: 'no-unresolved-import', from: {}, to: { couldNotResolve: true, path: '^(\\.|@/|@tandian/)' } },
    {
      name: 'no-server-module-cycle',
      scope: 'folder',
      from: { path: '^server/src/modules/[^/]+$' },
      to: { path: '^server/src/modules/[^/]+$', circular: true },
    },
    {
      name: 'production-imports-no-dev',
      from: { path: '^(contracts|server|mobile|watch)/' },
      to: { path: '^(dev|bench|e2e)/' },
    },
    { name: 'contracts-imports-no-workspace', from: { path: '^contracts/' }, to: { path: '^(server|mobile|watch)/' } },
    { name: 'apps-import-no-server', from: { path: '^(mobile|watch)/' }, to: { path: '^server/' } },
    {
      name: 'infrastructure-imports-no-module',
      from: { path: '^server/src/(infrastructure|gateways)/' },
      to: { path: '^server/src/modules/' },
    },
    ...SERVER_MODULE_ROWS.map((row, index) => ({
      name: `server-row-${index + 1}`,
      from: { path: `^server/src/modules/(${row.join('|')})/` },
      to: {
        path: '^server/src/modules/',
        pathNot: `^server/src/modules/(${SERVER_MODULE_ROWS.slice(0, index + 1)
          .flat()
          .join('|')})/`,
      },
    })),
    ...APP_LAYERS.slice(0, -1).map((layer, index) => ({
      name: `app-layer-${index + 1}`,
      from: { path: `^mobile/(${layer})/` },
      to: { path: `^mobile/(${APP_LAYERS.slice(index + 1).join('|')})/` },
    })),
    {
      name: 'screens-import-no-other-feature',
      from: { path: '^mobile/components/screens/([^/]+)/' },
      to: { path: '^mobile/components/screens/', pathNot: '^mobile/components/screens/$1/' },
    },
    {
      name: 'shared-components-import-no-screen',
      from: { path: '^mobile/components/', pathNot: '^mobile/components/(screens|app)/' },
      to: { path: '^mobile/components/screens/' },
    },
    {
      name: 'ui-imports-no-feature',
      from: { path: '^mobile/components/ui/' },
      to: { path: '^mobile/(components|hooks)/', pathNot: '^mobile/(components/ui|hooks/app)/' },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: `${TEST_FILES}|/(dist|android|ios|\\.expo|node_modules)/` },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
