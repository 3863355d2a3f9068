import type { RejectionReason } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import { insertAuditRecord } from '../audit/queries';
import { insertSuspension } from './suspensionQueries';

/** Does nothing when the user is already suspended. `details` is stored in the audit record. */
export async function suspendAccount(
  client: PoolClient,
  adminId: string,
  userId: string,
  details: Record<string, unknown> & { reason: RejectionReason },
  now: Date,
): Promise<void> {
  const suspension = await insertSuspension(client, userId, details.reason, now);
  if (suspension) {
    await insertAuditRecord(
      client,
      { actorUserId: adminId, action: 'user_suspended', subjectId: suspension.id, details },
      now,
    );
  }
}
