import { queryDatabase } from '../testServer';
import { createPairedWatch, createWatchPairing } from '../watch';
import { defineRequest, POSITION } from './fixture';

function deleteWatches() {
  return queryDatabase('DELETE FROM watches');
}

async function pairOnlyWatch({ user }) {
  await deleteWatches();
  return createPairedWatch(user);
}

async function buildPairingCodeRequest() {
  await deleteWatches();
  return { body: { code: (await createWatchPairing()).code } };
}

export const watchRequests = {
  startWatchPairing: defineRequest({ body: { name: 'Pixel Watch' } }),
  getWatchPairingStatus: async () => ({ body: { watchToken: (await createWatchPairing()).watchToken } }),
  findWatchPairing: buildPairingCodeRequest,
  pairWatch: buildPairingCodeRequest,
  listWatches: defineRequest({}, pairOnlyWatch),
  unpairWatch: async (fixture) => ({ params: { watchId: (await pairOnlyWatch(fixture)).id } }),
  getWatchSnapshot: async (fixture) => ({ caller: await pairOnlyWatch(fixture), query: POSITION }),
  sendWatchHandoff: async (fixture) => ({
    caller: await pairOnlyWatch(fixture),
    body: { merchantId: fixture.merchant.id },
  }),
};
