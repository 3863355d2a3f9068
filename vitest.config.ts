import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker has a database and a connection pool.
    maxWorkers: 3,
    projects: [
      { test: { name: 'contracts', include: ['contracts/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts', 'dev/**/*.test.ts'],
          setupFiles: ['server/testing/setup/vitestSetup.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
