import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { ServerContext } from '@tandian/server/infrastructure/context';
import { executeStatement, queryRows } from '@tandian/server/infrastructure/database';
import { writePhotoVariants } from '@tandian/server/modules/media/photoProcessing';
import { createPublicPhoto } from '@tandian/server/modules/media/service';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { readSampleClip } from '../fakes/syntheticVideo';

const EMOJI_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@lobehub/fluent-emoji-3d/package.json')),
  'assets',
);
const BACKGROUND_HUES = [14, 28, 42, 88, 152, 196, 344];

function getEmojiPath(emoji: string): string {
  const baseName = path.join(EMOJI_DIRECTORY, (emoji.codePointAt(0) ?? 0).toString(16));
  return existsSync(`${baseName}.webp`) ? `${baseName}.webp` : `${baseName}-fe0f.webp`;
}

function drawIllustration(emoji: string): Promise<Buffer> {
  const hue = BACKGROUND_HUES[(emoji.codePointAt(0) ?? 0) % BACKGROUND_HUES.length];
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="440">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="hsl(${hue}, 62%, 84%)"/><stop offset="1" stop-color="hsl(${hue}, 52%, 68%)"/>
    </linearGradient>
    <rect width="640" height="440" fill="url(#fill)"/>
    <g fill="white">
      <circle cx="30" cy="420" r="150" opacity=".16"/><circle cx="630" cy="30" r="120" opacity=".16"/>
      <circle cx="320" cy="220" r="176" opacity=".42"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(background))
    .composite([{ input: getEmojiPath(emoji) }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

function loadImage(picture: string, dataDirectory: string | undefined): Promise<Buffer> {
  const [emoji = '', photoName] = picture.split(' ');
  return dataDirectory && photoName
    ? readFile(path.join(dataDirectory, 'photos', `${photoName}.jpg`))
    : drawIllustration(emoji);
}

/** Registers a file for `restoreDemoPhotos`. `picture` is null for the sample clip. */
export async function recordDemoMedia(context: ServerContext, mediaId: string, picture: string | null): Promise<void> {
  await executeStatement(context.pool, sql`INSERT INTO demo_photos VALUES (${mediaId}, ${picture})`);
}

/** Returns `SeedContext.getPhoto`, which stores each picture once. */
export async function createPhotoLibrary(context: ServerContext, userId: string, dataDirectory: string | undefined) {
  await executeStatement(context.pool, sql`CREATE TABLE demo_photos (media_id uuid PRIMARY KEY, picture text)`);
  const mediaIds = new Map<string, Promise<string>>();

  async function storePhoto(picture: string): Promise<string> {
    const mediaId = await createPublicPhoto(context, userId, await loadImage(picture, dataDirectory));
    await recordDemoMedia(context, mediaId, picture);
    return mediaId;
  }

  return (picture: string): Promise<string> => {
    const mediaId = mediaIds.get(picture) ?? storePhoto(picture);
    mediaIds.set(picture, mediaId);
    return mediaId;
  };
}

/** The dev media directory is temporary, so a reboot can remove files that the database still refers to. */
export async function restoreDemoPhotos(context: ServerContext, dataDirectory: string | undefined): Promise<void> {
  const storage = context.gateways.mediaStorage;
  const photos = await queryRows<{ mediaId: string; picture: string | null }>(
    context.pool,
    sql`SELECT * FROM demo_photos`,
  );
  for (const { mediaId, picture } of photos.filter(
    (photo) => !existsSync(storage.getVariantPath(photo.mediaId, 'full')),
  )) {
    if (picture === null) {
      await storage.writeVariant(mediaId, 'full', async (outputPath) => writeFile(outputPath, await readSampleClip()));
    } else {
      await writePhotoVariants(storage, mediaId, await loadImage(picture, dataDirectory));
    }
  }
}
