import { type MediaVariant, mediaVariantSchema } from '@tandian/contracts';
import sharp from 'sharp';
import type { MediaStorage } from '../../gateways/mediaStorage/mediaStorage';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { insertMedia, selectMedia } from './queries';

const MAX_EDGE_PIXELS: Record<MediaVariant, number> = { full: 2048, thumbnail: 560 };

export async function writePhotoVariants(storage: MediaStorage, mediaId: string, image: Buffer): Promise<void> {
  for (const variant of mediaVariantSchema.options) {
    const size = MAX_EDGE_PIXELS[variant];
    const bytes = await sharp(image)
      .rotate()
      .resize(size, size, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
    await storage.writeVariant(mediaId, variant, bytes);
  }
}

/** Stores an image as a public photo and returns its media id. */
export async function createPublicPhoto(context: ServerContext, userId: string, image: Buffer): Promise<string> {
  const media = await insertMedia(context.pool, { userId, kind: 'photo', visibility: 'public' }, context.clock.now());
  await writePhotoVariants(context.gateways.mediaStorage, media.id, image);
  return media.id;
}

export async function getPublicMediaPath(
  context: ServerContext,
  mediaId: string,
  variant: MediaVariant,
): Promise<string> {
  const media = await selectMedia(context.pool, mediaId);
  if (media?.visibility !== 'public') {
    throw new ApiError('not_found', `mediaId ${mediaId} does not exist`);
  }
  return context.gateways.mediaStorage.getVariantPath(mediaId, variant);
}
