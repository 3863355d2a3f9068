import { randomUUID } from 'node:crypto';
import { constants, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import type { MediaStorage } from './mediaStorage';

export const mediaSettingsSchema = z.object({ MEDIA_DIRECTORY: z.string() });

export function createFileMediaStorage(mediaDirectory: string): MediaStorage {
  function getDirectory(mediaId: string): string {
    // The two-character prefix bounds the entry count of each directory.
    return path.resolve(mediaDirectory, mediaId.slice(0, 2), mediaId);
  }

  function getFilePath(mediaId: string, fileName: string): string {
    return path.join(getDirectory(mediaId), fileName);
  }

  function getUploadPath(mediaId: string): string {
    return getFilePath(mediaId, 'upload');
  }

  return {
    getUploadPath,
    getVariantPath: getFilePath,
    async writeUploadChunk(mediaId, offset, chunk) {
      await mkdir(getDirectory(mediaId), { recursive: true });
      // A positional write, unlike an append, gives the same file when two requests carry the same chunk.
      const file = await open(getUploadPath(mediaId), constants.O_WRONLY | constants.O_CREAT);
      await pipeline(chunk, file.createWriteStream({ start: offset }));
    },
    getUploadSize: (mediaId) =>
      stat(getUploadPath(mediaId)).then(
        ({ size }) => size,
        (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? 0 : Promise.reject(error)),
      ),
    async writeVariant(mediaId, variant, writeFile) {
      await mkdir(getDirectory(mediaId), { recursive: true });
      const temporaryPath = getFilePath(mediaId, `${randomUUID()}.tmp`);
      try {
        await writeFile(temporaryPath);
        await rename(temporaryPath, getFilePath(mediaId, variant));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    deleteUpload: (mediaId) => rm(getUploadPath(mediaId), { force: true }),
    deleteMedia: (mediaId) => rm(getDirectory(mediaId), { recursive: true, force: true }),
  };
}
