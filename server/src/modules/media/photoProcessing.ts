import { writeFile } from 'node:fs/promises';
import { MAX_EDGE_PIXELS, mediaVariantSchema } from '@tandian/contracts';
import sharp from 'sharp';
import type { MediaStorage } from '../../gateways/mediaStorage/mediaStorage';
import { ApiError } from '../../infrastructure/apiError';

const MAX_INPUT_PIXELS = 50_000_000;
const INPUT_FORMATS = ['jpeg', 'png', 'webp'];

/** sharp copies no metadata to its output. */
async function encodePhoto(source: Buffer | string, maxEdgePixels: number): Promise<Buffer> {
  try {
    const image = sharp(source, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
    const { format } = await image.metadata();
    if (!INPUT_FORMATS.includes(format)) {
      throw new Error(`format ${format} is not supported`);
    }
    return await image
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError(
      'media_invalid',
      `the file must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}

/** `source` is an image or its file path. */
export async function writePhotoVariants(
  storage: MediaStorage,
  mediaId: string,
  source: Buffer | string,
): Promise<void> {
  for (const variant of mediaVariantSchema.options) {
    const bytes = await encodePhoto(source, MAX_EDGE_PIXELS[variant]);
    await storage.writeVariant(mediaId, variant, (outputPath) => writeFile(outputPath, bytes));
  }
}
