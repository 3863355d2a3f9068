import { createUser } from './accounts';
import { createHttpClient, guest, readBody } from './http';
import { CITY_IDS } from './merchants';

/** A user whose chosen city is Shanghai. */
export async function createWatchUser() {
  const user = await createUser();
  await readBody(user.patch('/me', { cityId: CITY_IDS.shanghai }));
  return user;
}

export function createWatchPairing(name = 'Pixel Watch') {
  return readBody(guest.post('/watch/pairings', { name }));
}

export function postPairingCode(user, code) {
  return user.post('/me/watches', { code });
}

/** A paired watch with HTTP methods. */
export async function createPairedWatch(user) {
  const { code, watchToken } = await createWatchPairing();
  const watch = await readBody(postPairingCode(user, code));
  return { ...watch, watchToken, ...createHttpClient(watchToken) };
}

export async function fetchWatches(user) {
  return (await readBody(user.get('/me/watches'))).items;
}
