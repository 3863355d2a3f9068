import type { Readable } from 'node:stream';
import { addMinutes, MINUTES_PER_DAY, type Upload, type UploadInput } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { runInTransaction } from '../../infrastructure/database';

import { insertUpload, type MediaRow, selectMedia, lockEntity, selectUploadUsage } from './queries';
import { finishUpload } from './uploadProcessing';
import { buildMediaUrl } from './urls';

const DAILY_QUOTA = { fileCount: 200, totalSize: 1024 ** 3 };

/** `start` and `end` are inclusive byte offsets, as in `Content-Range`. */
export interface ChunkRange {
  start: number;
  end: number;
  totalSize: number;
}

async function toUpload(context: ServerContext, media: MediaRow): Promise<Upload> {
  const { id, visibility } = media;
  const isReady = media.status === 'ready';
  return {
    id,
    uploadUrl: `${context.config.publicUrl}/media/${id}`,
    offset: isReady ? media.size : await context.gateways.mediaStorage.getUploadSize(id),
    url: isReady ? buildMediaUrl(context, id, 'full', visibility) : null,
    thumbnailUrl: isReady && media.kind === 'photo' ? buildMediaUrl(context, id, 'thumbnail', visibility) : null,
  };
}

function requireOwnMedia(media: MediaRow | undefined, userId: string, mediaId: string): MediaRow {
  if (media?.userId !== userId) {
    throw new ApiError('not_found', `mediaId ${mediaId} does not exist for this user`);
  }
  if (media.status === 'invalid') {
    throw new ApiError('media_invalid', `the file of mediaId ${mediaId} failed validation`);
  }
  return media;
}

export async function createUpload(context: ServerContext, userId: string, input: UploadInput): Promise<Upload> {
  const now = context.clock.now();
  const media = await runInTransaction(context.pool, async (client) => {
    // The lock makes concurrent uploads share the quota.
    await lockEntity(client, userId);
    const usage = await selectUploadUsage(client, userId, addMinutes(now, -MINUTES_PER_DAY));
    if (usage.fileCount >= DAILY_QUOTA.fileCount || usage.totalSize + input.size > DAILY_QUOTA.totalSize) {
      throw new ApiError(
        'upload_quota_exceeded',
        `a user can upload ${DAILY_QUOTA.fileCount} files and ${DAILY_QUOTA.totalSize} bytes in 24 hours`,
      );
    }
    return insertUpload(client, userId, input, now);
  });
  return toUpload(context, media);
}

/** Also returns public media, because an editor can show a photo that another user attached. */
export async function getUpload(context: ServerContext, userId: string, mediaId: string): Promise<Upload> {
  const media = await selectMedia(context.pool, mediaId);
  return toUpload(context, media?.visibility === 'public' ? media : requireOwnMedia(media, userId, mediaId));
}

/** `chunk` holds exactly the bytes of `range`. The chunk that completes the file also validates and converts it. */
export async function storeChunk(
  context: ServerContext,
  userId: string,
  mediaId: string,
  range: ChunkRange,
  chunk: Readable,
): Promise<Upload> {
  const media = requireOwnMedia(await selectMedia(context.pool, mediaId), userId, mediaId);
  if (range.totalSize !== media.size) {
    throw new ApiError(
      'invalid_input',
      `the Content-Range total must be the declared size ${media.size}, received ${range.totalSize}`,
    );
  }
  const { offset } = await toUpload(context, media);
  if (range.start > offset) {
    throw new ApiError(
      'upload_offset_mismatch',
      `the chunk must start at or before offset ${offset}, received ${range.start}`,
      { offset },
    );
  }
  if (range.end >= offset) {
    await context.gateways.mediaStorage.writeUploadChunk(mediaId, range.start, chunk);
  }
  if (range.end === media.size - 1) {
    await finishUpload(context, media);
  }
  return getUpload(context, userId, mediaId);
}
