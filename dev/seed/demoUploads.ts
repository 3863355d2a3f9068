import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { MediaKind } from '@tandian/contracts';
import { createUpload, storeChunk } from '@tandian/server/modules/media/uploadService';
import { readSampleClip } from '../fakes/syntheticVideo';
import { recordDemoMedia } from './demoPhotos';
import type { SeedContext } from './seedContext';

async function uploadBytes({ server }: SeedContext, userId: string, kind: MediaKind, bytes: Buffer): Promise<string> {
  const size = bytes.length;
  const { id } = await createUpload(server, userId, { kind, size });
  await storeChunk(server, userId, id, { start: 0, end: size - 1, totalSize: size }, Readable.from(bytes));
  return id;
}

/** Returns the media id of a private, unattached upload. `picture` is as for `SeedContext.getPhoto`. */
export async function uploadDemoPhoto(seed: SeedContext, userId: string, picture: string): Promise<string> {
  const filePath = seed.server.gateways.mediaStorage.getVariantPath(await seed.getPhoto(picture), 'full');
  const mediaId = await uploadBytes(seed, userId, 'photo', await readFile(filePath));
  await recordDemoMedia(seed.server, mediaId, picture);
  return mediaId;
}

export async function uploadDemoVideo(seed: SeedContext, userId: string): Promise<string> {
  const mediaId = await uploadBytes(seed, userId, 'video', await readSampleClip());
  await recordDemoMedia(seed.server, mediaId, null);
  return mediaId;
}
