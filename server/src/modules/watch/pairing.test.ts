import { describe, expect, it } from 'vitest';
import { createAdmin, createUser } from '../../../testing/accounts';
import {
  countSuccesses,
  createHttpClient,
  guest,
  readBody,
  readErrorCode,
  runConcurrently,
} from '../../../testing/http';
import { getTestContext, queryDatabase } from '../../../testing/testServer';
import { createPairedWatch, createWatchPairing, fetchWatches, postPairingCode } from '../../../testing/watch';

async function fetchPairingStatus(watchToken) {
  return (await readBody(guest.post('/watch/pairings/status', { watchToken }))).status;
}

describe('pairing', () => {
  it('names the watch for a code without pairing it', async () => {
    const user = await createUser();
    const { code, watchToken } = await createWatchPairing('Galaxy Watch');

    expect(await readBody(user.post('/me/watches/lookup', { code }))).toEqual({ name: 'Galaxy Watch' });
    expect(await fetchPairingStatus(watchToken)).toBe('pending');
  });

  it('pairs by a code typed in lower case with a hyphen', async () => {
    const { code, watchToken } = await createWatchPairing();

    await postPairingCode(await createUser(), `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

    expect(await fetchPairingStatus(watchToken)).toBe('paired');
  });

  it('accepts a code once among concurrent users', async () => {
    const { code } = await createWatchPairing();
    const users = await runConcurrently(5, () => createUser());

    expect(countSuccesses(await Promise.all(users.map((user) => postPairingCode(user, code))))).toBe(1);
  });

  it('expires a code after 5 minutes', async () => {
    const { code, watchToken } = await createWatchPairing();

    getTestContext().clock.advanceSeconds(300);

    expect(await readErrorCode(postPairingCode(await createUser(), code))).toBe('pairing_code_invalid');
    expect(await fetchPairingStatus(watchToken)).toBe('expired');
  });

  it('refuses even the right code after 10 wrong ones', async () => {
    const user = await createUser();
    const { code } = await createWatchPairing();

    await runConcurrently(10, () => user.post('/me/watches/lookup', { code: '00000000' }));

    expect(await readErrorCode(postPairingCode(user, code))).toBe('rate_limited');
  });

  it('pairs at most 5 watches under concurrency', async () => {
    const user = await createUser();
    const pairings = await runConcurrently(7, () => createWatchPairing());

    await Promise.all(pairings.map(({ code }) => postPairingCode(user, code)));

    expect(await fetchWatches(user)).toHaveLength(5);
  });

  it('stores neither the code nor the token in plain text', async () => {
    const { code, watchToken } = await createWatchPairing();

    const storedText = JSON.stringify(await queryDatabase('SELECT * FROM watch_pairings'));

    expect(storedText).not.toContain(code);
    expect(storedText).not.toContain(watchToken);
  });
});

describe('watch token', () => {
  it('is refused before a phone confirms', async () => {
    const { watchToken } = await createWatchPairing();

    expect(await readErrorCode(createHttpClient(watchToken).get('/watch/snapshot'))).toBe('unauthenticated');
  });

  it.each(['/me', '/me/watches', '/vouchers', '/admin/orders', '/cities'])('is refused on %s', async (path) => {
    const watch = await createPairedWatch(await createAdmin());

    expect(await readErrorCode(watch.get(path))).toBe('unauthenticated');
  });

  it("cannot be replaced by a user's token", async () => {
    const user = await createUser();

    expect(await readErrorCode(user.get('/watch/snapshot'))).toBe('unauthenticated');
  });

  it('is revoked by unpairing', async () => {
    const user = await createUser();
    const watch = await createPairedWatch(user);

    await user.delete(`/me/watches/${watch.id}`);

    expect(await readErrorCode(watch.get('/watch/snapshot'))).toBe('unauthenticated');
  });

  it('cannot be revoked by another user', async () => {
    const watch = await createPairedWatch(await createUser());
    const otherUser = await createUser();

    expect(await readErrorCode(otherUser.delete(`/me/watches/${watch.id}`))).toBe('not_found');
  });

  it('is revoked when the phone that paired it signs out', async () => {
    const user = await createUser();
    const watch = await createPairedWatch(user);

    await guest.post('/auth/sign-out', { refreshToken: user.session.refreshToken });

    expect(await readErrorCode(watch.get('/watch/snapshot'))).toBe('unauthenticated');
  });

  it('stays valid when another phone of the user signs out', async () => {
    const user = await createUser();
    const { session: otherSession } = await createUser({ phone: user.phone });
    const watch = await createPairedWatch(user);

    await guest.post('/auth/sign-out', { refreshToken: otherSession.refreshToken });

    expect((await watch.get('/watch/snapshot')).status).toBe(200);
  });
});
