import type {
  ContentStatus,
  Page,
  PageQuery,
  RejectionReason,
  Video,
  VideoInput,
  VideoQuery,
} from '@tandian/contracts';
import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';
import { buildBlockCondition } from '../accounts/blockQueries';
import { buildMerchantReference } from '../merchants/queries';

export type VideoRow = Omit<Video, 'url' | 'posterUrl'> & VideoInput;

const VIDEO_COLUMNS = sql`
  videos.*, ${buildMerchantReference(sql`videos.merchant_id`)} AS merchant,
  (SELECT nickname FROM users WHERE id = videos.user_id),
  (SELECT duration_sec FROM media WHERE id = videos.media_id)`;

export function selectVideos(database: Database, videoIds: string[]): Promise<VideoRow[]> {
  return queryRows(database, sql`SELECT ${VIDEO_COLUMNS} FROM videos WHERE id = ANY (${videoIds})`);
}

export function selectVideoOfMedia(database: Database, mediaId: string): Promise<VideoRow | undefined> {
  return queryOptionalRow(database, sql`SELECT ${VIDEO_COLUMNS} FROM videos WHERE media_id = ${mediaId}`);
}

export function lockVideo(database: Database, videoId: string): Promise<VideoRow | undefined> {
  return queryOptionalRow(database, sql`SELECT ${VIDEO_COLUMNS} FROM videos WHERE id = ${videoId} FOR UPDATE`);
}

export function selectPublishedVideos(
  database: Database,
  merchantId: string,
  viewerId: string | null,
  query: VideoQuery,
): Promise<Page<VideoRow>> {
  return queryPage(
    database,
    sql`
    SELECT ${VIDEO_COLUMNS} FROM videos
    WHERE merchant_id = ${merchantId} AND kind = ${query.kind} AND status = 'published'
      AND NOT ${buildBlockCondition(viewerId, sql`videos.user_id`)}`,
    query,
  );
}

export function selectOwnVideos(database: Database, userId: string, page: PageQuery): Promise<Page<VideoRow>> {
  return queryPage(database, sql`SELECT ${VIDEO_COLUMNS} FROM videos WHERE user_id = ${userId}`, page);
}

export function selectPendingVideos(database: Database, page: PageQuery): Promise<Page<VideoRow>> {
  return queryPage(database, sql`SELECT ${VIDEO_COLUMNS} FROM videos WHERE status = 'pending'`, page, 'oldest');
}

export function insertVideo(
  database: Database,
  video: VideoInput & Pick<Video, 'id' | 'merchantId' | 'userId'>,
  now: Date,
): Promise<VideoRow> {
  return queryRow(
    database,
    sql`
    INSERT INTO videos (id, merchant_id, user_id, media_id, poster_media_id, caption, kind, created_at)
    VALUES (${video.id}, ${video.merchantId}, ${video.userId}, ${video.mediaId}, ${video.posterMediaId},
      ${video.caption}, ${video.kind}, ${now})
    RETURNING ${VIDEO_COLUMNS}`,
  );
}

export function updateVideoStatus(
  database: Database,
  videoId: string,
  status: ContentStatus,
  reason?: RejectionReason,
): Promise<VideoRow> {
  return queryRow(
    database,
    sql`
    UPDATE videos SET status = ${status}, rejection_reason = ${reason}
    WHERE id = ${videoId} RETURNING ${VIDEO_COLUMNS}`,
  );
}

/** Returns false when the user has no such video. */
export async function deleteVideoRow(database: Database, videoId: string, userId: string): Promise<boolean> {
  return (
    (await executeStatement(database, sql`DELETE FROM videos WHERE id = ${videoId} AND user_id = ${userId}`)) === 1
  );
}
