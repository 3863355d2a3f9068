import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { writePhotoVariants } from './photoProcessing';
import { type MediaRow, selectMedia, updateUploadStatus } from './queries';
import { writeVideoVariant } from './videoProcessing';

/** Settles when every video that this process has queued is processed. */
let videoQueue: Promise<unknown> = Promise.resolve();

async function isUploading({ pool }: ServerContext, mediaId: string): Promise<boolean> {
  return (await selectMedia(pool, mediaId))?.status === 'uploading';
}

async function processUpload(context: ServerContext, { id, kind }: MediaRow): Promise<void> {
  const storage = context.gateways.mediaStorage;
  if (!(await isUploading(context, id))) {
    return;
  }
  try {
    if (kind === 'photo') {
      await writePhotoVariants(storage, id, storage.getUploadPath(id));
      await updateUploadStatus(context.pool, id, 'ready');
    } else {
      await updateUploadStatus(context.pool, id, 'ready', await writeVideoVariant(storage, id));
    }
  } catch (error) {
    // A concurrent copy of the last chunk can finish first and delete the uploaded file.
    if (!(await isUploading(context, id))) {
      return;
    }
    // After any other error the file stays, and repeating the last chunk processes it again.
    if (error instanceof ApiError) {
      await updateUploadStatus(context.pool, id, 'invalid');
      await storage.deleteUpload(id);
    }
    throw error;
  }
  await storage.deleteUpload(id);
}

/** Replaces a complete uploaded file with its variants. Videos are processed one at a time, to bound memory use. */
export function finishUpload(context: ServerContext, media: MediaRow): Promise<void> {
  if (media.kind === 'photo') {
    return processUpload(context, media);
  }
  const processing = videoQueue.then(() => processUpload(context, media));
  videoQueue = processing.catch(() => undefined);
  return processing;
}
