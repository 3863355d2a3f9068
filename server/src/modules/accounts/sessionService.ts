import { addMinutes, MINUTES_PER_DAY, type Session } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { computeHash, generateToken } from '../../infrastructure/crypto';
import { runInTransaction } from '../../infrastructure/database';
import {
  type ActorRow,
  deleteSession,
  deleteSupersededTokens,
  insertSession,
  insertTokenPair,
  lockSession,
  selectActor,
} from './sessionQueries';
import { getProfile } from './userService';

const ACCESS_TOKEN_MINUTES = 15;
const REFRESH_TOKEN_MINUTES = 90 * MINUTES_PER_DAY;

async function issueTokens(client: PoolClient, sessionId: string, predecessorHash: string | null, now: Date) {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  await insertTokenPair(client, {
    sessionId,
    predecessorHash,
    accessHash: computeHash(tokens.accessToken),
    refreshHash: computeHash(tokens.refreshToken),
    accessExpiresAt: addMinutes(now, ACCESS_TOKEN_MINUTES),
    refreshExpiresAt: addMinutes(now, REFRESH_TOKEN_MINUTES),
  });
  return tokens;
}

export async function createSession(context: ServerContext, userId: string): Promise<Session> {
  const now = context.clock.now();
  const tokens = await runInTransaction(context.pool, async (client) => {
    const session = await insertSession(client, userId, now);
    return issueTokens(client, session.id, null, now);
  });
  return { ...tokens, user: await getProfile(context, userId) };
}

/** A refresh token stays valid until its successor is used, so a lost response signs nobody out. */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Session> {
  const now = context.clock.now();
  const refreshHash = computeHash(refreshToken);
  const { tokens, userId } = await runInTransaction(context.pool, async (client) => {
    const session = await lockSession(client, refreshHash, now);
    if (!session) {
      throw new ApiError('unauthenticated', 'refreshToken is unknown, superseded or expired');
    }
    await deleteSupersededTokens(client, session.id, refreshHash);
    return { tokens: await issueTokens(client, session.id, refreshHash, now), userId: session.userId };
  });
  return { ...tokens, user: await getProfile(context, userId) };
}

export function revokeSession(context: ServerContext, refreshToken: string): Promise<void> {
  return deleteSession(context.pool, computeHash(refreshToken));
}

export async function authenticateUser(context: ServerContext, accessToken: string): Promise<ActorRow> {
  const actor = await selectActor(context.pool, computeHash(accessToken), context.clock.now());
  if (!actor) {
    throw new ApiError('unauthenticated', 'the access token is unknown or expired');
  }
  return actor;
}
