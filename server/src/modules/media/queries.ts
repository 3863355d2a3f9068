import type { MediaKind, UploadInput } from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';

export type Visibility = 'private' | 'public';

export interface MediaRow {
  id: string;
  userId: string;
  kind: MediaKind;
  status: 'uploading' | 'ready' | 'invalid';
  size: number;
  visibility: Visibility;
  entityId: string | null;
  isShared: boolean;
}

export function insertUpload(database: Database, userId: string, input: UploadInput, now: Date): Promise<MediaRow> {
  return queryRow(
    database,
    sql`
    INSERT INTO media (user_id, kind, size, status, created_at)
    VALUES (${userId}, ${input.kind}, ${input.size}, 'uploading', ${now}) RETURNING *`,
  );
}

export function insertSharedPhoto(database: Database, userId: string, now: Date): Promise<MediaRow> {
  return queryRow(
    database,
    sql`
    INSERT INTO media (user_id, kind, visibility, is_shared, created_at)
    VALUES (${userId}, 'photo', 'public', true, ${now}) RETURNING *`,
  );
}

export function selectMedia(database: Database, mediaId: string): Promise<MediaRow | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM media WHERE id = ${mediaId}`);
}

export function lockMedia(database: Database, mediaIds: string[]): Promise<MediaRow[]> {
  return queryRows(database, sql`SELECT * FROM media WHERE id = ANY (${mediaIds}) ORDER BY id FOR NO KEY UPDATE`);
}

/** Serializes the transactions that replace one entity's media. The lock is advisory, because the table is unknown. */
export async function lockEntity(database: Database, entityId: string): Promise<void> {
  await executeStatement(database, sql`SELECT pg_advisory_xact_lock(hashtextextended('media:' || ${entityId}, 0))`);
}

export function selectUploadUsage(
  database: Database,
  userId: string,
  since: Date,
): Promise<{ fileCount: number; totalSize: number }> {
  return queryRow(
    database,
    sql`
    SELECT count(*) AS file_count, coalesce(sum(size), 0) AS total_size FROM media
    WHERE user_id = ${userId} AND created_at > ${since} AND NOT is_shared`,
  );
}

/** Changes nothing when another request has already finished the upload. */
export async function updateUploadStatus(
  database: Database,
  mediaId: string,
  status: 'ready' | 'invalid',
  durationSec?: number,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE media SET status = ${status}, duration_sec = ${durationSec} WHERE id = ${mediaId} AND status = 'uploading'`,
  );
}

export async function attachMedia(
  database: Database,
  entityId: string,
  mediaIds: string[],
  visibility: Visibility,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE media SET entity_id = ${entityId}, visibility = ${visibility}
    WHERE id = ANY (${mediaIds}) AND NOT is_shared`,
  );
}

/** The media becomes private at once, and `deleteAbandonedMedia` deletes it later. */
export async function detachMedia(
  database: Database,
  entityId: string,
  kinds: MediaKind[] = ['photo', 'video'],
): Promise<void> {
  await executeStatement(
    database,
    sql`
    UPDATE media SET entity_id = NULL, visibility = 'private' WHERE entity_id = ${entityId} AND kind = ANY (${kinds})`,
  );
}

export async function updateMediaVisibility(
  database: Database,
  entityId: string,
  visibility: Visibility,
): Promise<void> {
  await executeStatement(database, sql`UPDATE media SET visibility = ${visibility} WHERE entity_id = ${entityId}`);
}

export function deleteUnattachedMedia(
  database: Database,
  createdBefore: Date,
  limit: number,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`
    DELETE FROM media WHERE id = ANY (ARRAY(
      SELECT id FROM media WHERE entity_id IS NULL AND NOT is_shared AND created_at <= ${createdBefore}
      LIMIT ${limit} FOR UPDATE SKIP LOCKED))
    RETURNING id`,
  );
}
