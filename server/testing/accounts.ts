import { createSession } from '../src/modules/accounts/sessionService';
import { ensureUser, grantAdmin } from '../src/modules/accounts/userService';
import { createHttpClient } from './http';
import { getTestContext, queryDatabase } from './testServer';

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+86139${String(phoneCount).padStart(8, '0')}`;
}

/** A signed-in user with HTTP methods. The access token does not expire, so a test can move the clock. */
export async function createUser({ phone = generatePhone(), nickname = undefined } = {}) {
  const id = await ensureUser(getTestContext(), phone, nickname);
  const session = await createSession(getTestContext(), id);
  await queryDatabase(
    `UPDATE session_tokens SET access_expires_at = '2100-01-01' FROM sessions WHERE sessions.id = session_id AND user_id = $1`,
    [id],
  );
  return { id, phone, session, ...createHttpClient(session.accessToken) };
}

export async function createAdmin() {
  const { pool, clock } = getTestContext();
  const phone = generatePhone();
  await grantAdmin(pool, phone, clock.now());
  return createUser({ phone });
}

export async function expireAccessTokens() {
  await queryDatabase(`UPDATE session_tokens SET access_expires_at = '2000-01-01'`);
}

export function getSignInCode(phone) {
  return getTestContext().gateways.sms.getLastCode(phone);
}
