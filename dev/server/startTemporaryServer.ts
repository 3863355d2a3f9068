import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { dropDatabase } from './database';
import { type DevServer, startDevServer } from './startDevServer';

/** Starts a dev server on a new database. Stopping it removes the database and the media. */
export async function startTemporaryServer(): Promise<DevServer> {
  const databaseName = `tandian_test_${randomBytes(6).toString('hex')}`;
  const server = await startDevServer({ databaseName });
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(databaseName);
      await rm(server.mediaDirectory, { recursive: true, force: true });
    },
  };
}
