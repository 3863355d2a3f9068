import { addMinutes } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { ApiError } from './apiError';
import type { ServerContext } from './context';
import { computeHmac } from './crypto';
import { executeStatement, queryRow } from './database';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

function buildKey(context: ServerContext, limit: RateLimit, subject: string): string {
  return computeHmac(context.config.authSecret, `${limit.name}:${subject}`);
}

/** Counts one use by `subject` in a fixed window. Call it outside a transaction: it takes its own connection. */
export async function enforceRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  const now = context.clock.now();
  const { hitCount, resetsAt } = await queryRow<{ hitCount: number; resetsAt: string }>(
    context.pool,
    sql`
    INSERT INTO rate_limits AS stored (key, hit_count, resets_at)
    VALUES (${buildKey(context, limit, subject)}, 1, ${addMinutes(now, limit.windowMinutes)})
    ON CONFLICT (key) DO UPDATE SET
      hit_count = CASE WHEN stored.resets_at <= ${now} THEN 1 ELSE stored.hit_count + 1 END,
      resets_at = CASE WHEN stored.resets_at <= ${now} THEN excluded.resets_at ELSE stored.resets_at END
    RETURNING hit_count, resets_at`,
  );
  if (hitCount > limit.maxCount) {
    const retryAfterSeconds = Math.ceil((Date.parse(resetsAt) - now.getTime()) / 1000);
    throw new ApiError(
      'rate_limited',
      `${limit.name} allows ${limit.maxCount} requests in ${limit.windowMinutes} minutes`,
      { retryAfterSeconds },
    );
  }
}

export function enforceAddressRateLimit(
  context: ServerContext,
  limit: RateLimit,
  clientAddress: string,
): Promise<void> {
  return enforceRateLimit(
    context,
    { ...limit, maxCount: limit.maxCount * context.config.addressLimitMultiplier },
    clientAddress,
  );
}

export async function resetRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  await executeStatement(context.pool, sql`DELETE FROM rate_limits WHERE key = ${buildKey(context, limit, subject)}`);
}

export async function deleteExpiredRateLimits(context: ServerContext): Promise<void> {
  await executeStatement(context.pool, sql`DELETE FROM rate_limits WHERE resets_at <= ${context.clock.now()}`);
}
