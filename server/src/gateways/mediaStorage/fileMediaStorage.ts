import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaVariant } from '@tandian/contracts';
import { z } from 'zod';
import type { MediaStorage } from './mediaStorage';

export const mediaSettingsSchema = z.object({ MEDIA_DIRECTORY: z.string() });

export function createFileMediaStorage(mediaDirectory: string): MediaStorage {
  function getVariantPath(mediaId: string, variant: MediaVariant): string {
    // The two-character prefix bounds the entry count of each directory.
    return path.resolve(mediaDirectory, mediaId.slice(0, 2), mediaId, variant);
  }

  return {
    getVariantPath,
    async writeVariant(mediaId, variant, bytes) {
      const filePath = getVariantPath(mediaId, variant);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes);
    },
  };
}
