import { getTestAccounts } from '../../../dev/seed/testAccounts';
import { DATABASE_NAME } from '../../../dev/server/database';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createUser } from '../accounts';
import { setClock, setTestServer, START_TIME } from '../testServer';
import { getEndpoint, prepareRequest, REQUEST_CATALOGUE } from './catalogue';
import { createRequestFixture } from './fixture';

// Serves a database that has the demo seed, and prepares the catalogue's requests for the parent process.
const server = await startDevServer({ databaseName: DATABASE_NAME });
setTestServer(server);
setClock(START_TIME);

const { consumer, owner } = await getTestAccounts(server.context.pool);
const fixture = await createRequestFixture({
  merchant: { id: owner.merchantId, owner: await createUser(owner) },
  user: await createUser(consumer),
});

const COMMANDS = {
  listRequests: () => Object.keys(REQUEST_CATALOGUE).map((name) => ({ name, method: getEndpoint(name).method })),
  prepareRequest: (name) => prepareRequest(name, fixture),
};

process.on('message', async ({ command, name }) => process.send(await COMMANDS[command](name)));
process.on('disconnect', () => process.exit());
process.send(server.url);
