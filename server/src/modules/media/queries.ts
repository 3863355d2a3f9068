import sql from 'sql-template-tag';
import { type Database, queryOptionalRow, queryRow } from '../../infrastructure/database';

export interface MediaRow {
  id: string;
  userId: string;
  kind: 'photo' | 'video';
  visibility: 'private' | 'public';
}

export function insertMedia(database: Database, media: Omit<MediaRow, 'id'>, now: Date): Promise<MediaRow> {
  return queryRow(
    database,
    sql`
    INSERT INTO media (user_id, kind, visibility, created_at)
    VALUES (${media.userId}, ${media.kind}, ${media.visibility}, ${now}) RETURNING *`,
  );
}

export function selectMedia(database: Database, mediaId: string): Promise<MediaRow | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM media WHERE id = ${mediaId}`);
}
