import type { Readable } from 'node:stream';
import type { MediaVariant } from '@tandian/contracts';

/** The upload is the file as the client sent it, and is never served. Variants are derived from it. */
export interface MediaStorage {
  /** Keeps the bytes that arrived, also when `chunk` fails. */
  writeUploadChunk(mediaId: string, offset: number, chunk: Readable): Promise<void>;
  /** 0 before the first chunk. */
  getUploadSize(mediaId: string): Promise<number>;
  getUploadPath(mediaId: string): string;
  deleteUpload(mediaId: string): Promise<void>;
  /** The file that `writeFile` creates becomes the variant atomically. */
  writeVariant(
    mediaId: string,
    variant: MediaVariant,
    writeFile: (outputPath: string) => Promise<unknown>,
  ): Promise<void>;
  /** The absolute path of a stored file. */
  getVariantPath(mediaId: string, variant: MediaVariant): string;
  /** Deletes the upload and every variant. */
  deleteMedia(mediaId: string): Promise<void>;
}
