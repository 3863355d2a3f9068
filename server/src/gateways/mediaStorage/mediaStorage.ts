import type { MediaVariant } from '@tandian/contracts';

export interface MediaStorage {
  writeVariant(mediaId: string, variant: MediaVariant, bytes: Uint8Array): Promise<void>;
  /** The absolute path of a stored file. */
  getVariantPath(mediaId: string, variant: MediaVariant): string;
}
