import { addMinutes, type MediaKind, type MediaVariant, MINUTES_PER_DAY } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { runInTransaction } from '../../infrastructure/database';
import { writePhotoVariants } from './photoProcessing';
import {
  attachMedia,
  deleteUnattachedMedia,
  detachMedia,
  insertSharedPhoto,
  lockEntity,
  lockMedia,
  type MediaRow,
  selectMedia,
  type Visibility,
} from './queries';
import { isSignatureValid, type UrlSignature } from './urls';

/** Longer than the quota window, so that deleting content restores no quota. */
const UNATTACHED_RETENTION_MINUTES = 3 * MINUTES_PER_DAY;
const DELETION_BATCH_SIZE = 100;
const CONTENT_TYPES: Record<MediaKind, string> = { photo: 'image/jpeg', video: 'video/mp4' };
/** No shared cache may keep a file, because a takedown must apply at once. */
const CACHE_POLICIES: Record<Visibility, string> = { public: 'private, max-age=3600', private: 'private, max-age=300' };

interface Attachment {
  /** The id of the row, in any table, that shows the media. */
  entityId: string;
  /** The caller, who must have uploaded whatever the entity does not have yet. */
  userId: string;
  /** All of the entity's media of this kind. A null entry is ignored. */
  mediaIds: (string | null)[];
  visibility: Visibility;
  /** The default is `photo`. */
  kind?: MediaKind;
}

function isAttachable(media: MediaRow, { entityId, userId }: Attachment): boolean {
  const isOwnUnusedUpload = media.userId === userId && media.entityId === null && media.status === 'ready';
  return isOwnUnusedUpload || media.entityId === entityId || media.isShared;
}

/** Makes `mediaIds` the entity's media, and detaches the rest. Call it in the transaction that stores the ids. */
export async function replaceAttachedMedia(client: PoolClient, attachment: Attachment): Promise<void> {
  const { entityId, visibility, kind = 'photo' } = attachment;
  const mediaIds = attachment.mediaIds.filter((mediaId) => mediaId !== null);
  await lockEntity(client, entityId);
  const rows = await lockMedia(client, mediaIds);
  for (const mediaId of mediaIds) {
    const media = rows.find((row) => row.id === mediaId);
    if (media?.kind !== kind || !isAttachable(media, attachment)) {
      throw new ApiError(
        'media_unavailable',
        `mediaId ${mediaId} is not a finished, unattached ${kind} upload of this user`,
        { mediaId },
      );
    }
  }
  await detachMedia(client, entityId, [kind]);
  await attachMedia(client, entityId, mediaIds, visibility);
}

/** Stores an operator's image as a shared photo, which any entity can show, and returns its media id. */
export async function createPublicPhoto(context: ServerContext, userId: string, image: Buffer): Promise<string> {
  const media = await insertSharedPhoto(context.pool, userId, context.clock.now());
  await writePhotoVariants(context.gateways.mediaStorage, media.id, image);
  return media.id;
}

export async function getMediaFile(
  context: ServerContext,
  mediaId: string,
  variant: MediaVariant,
  signature: UrlSignature,
): Promise<{ filePath: string; headers: Record<string, string> }> {
  const media = await selectMedia(context.pool, mediaId);
  const isAllowed = media?.visibility === 'public' || isSignatureValid(context, mediaId, signature);
  if (media?.status !== 'ready' || !isAllowed) {
    throw new ApiError('not_found', `mediaId ${mediaId} does not exist`);
  }
  return {
    filePath: context.gateways.mediaStorage.getVariantPath(mediaId, variant),
    headers: { 'Content-Type': CONTENT_TYPES[media.kind], 'Cache-Control': CACHE_POLICIES[media.visibility] },
  };
}

export async function deleteAbandonedMedia({ pool, clock, gateways }: ServerContext): Promise<void> {
  const createdBefore = addMinutes(clock.now(), -UNATTACHED_RETENTION_MINUTES);
  let deletedCount: number;
  do {
    // The commit follows the deletion of the files, so a failure leaves no file without a row.
    deletedCount = await runInTransaction(pool, async (client) => {
      const rows = await deleteUnattachedMedia(client, createdBefore, DELETION_BATCH_SIZE);
      await Promise.all(rows.map(({ id }) => gateways.mediaStorage.deleteMedia(id)));
      return rows.length;
    });
  } while (deletedCount === DELETION_BATCH_SIZE);
}
