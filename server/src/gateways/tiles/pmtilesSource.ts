import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { arrayBuffer } from 'node:stream/consumers';
import { PMTiles, TileType } from 'pmtiles';
import { z } from 'zod';
import { ApiError } from '../../infrastructure/apiError';
import type { TileSource } from './tileSource';

export const tileSettingsSchema = z.object({ TILE_DIRECTORY: z.string().optional() });

const CONTENT_TYPES: Partial<Record<TileType, string>> = {
  [TileType.Png]: 'image/png',
  [TileType.Jpeg]: 'image/jpeg',
  [TileType.Webp]: 'image/webp',
};

async function openArchive(filePath: string): Promise<{ archive: PMTiles; contentType: string }> {
  const archive = new PMTiles({
    getKey: () => filePath,
    getBytes: async (offset, length) => ({
      data: await arrayBuffer(createReadStream(filePath, { start: offset, end: offset + length - 1 })),
    }),
  });
  const header = await archive.getHeader().catch((error: unknown) => {
    throw new Error(`${filePath} is not a readable PMTiles archive (${String(error)})`, { cause: error });
  });
  const contentType = CONTENT_TYPES[header.tileType];
  if (!contentType) {
    throw new Error(`${filePath} must contain PNG, JPEG or WebP tiles, received ${TileType[header.tileType]}`);
  }
  return { archive, contentType };
}

/** Reads the `.pmtiles` files of `tileDirectory`. Where archives overlap, the first by file name is used. */
export async function createPmtilesSource(tileDirectory: string | undefined): Promise<TileSource> {
  const filePaths = tileDirectory ? (await readdir(tileDirectory)).map((name) => path.join(tileDirectory, name)) : [];
  const archives = await Promise.all(
    filePaths
      .filter((filePath) => filePath.endsWith('.pmtiles'))
      .sort()
      .map(openArchive),
  );
  return {
    async readTile({ zoom, x, y }) {
      if (archives.length === 0) {
        throw new ApiError('service_unavailable', 'TILE_DIRECTORY is not set or contains no .pmtiles file');
      }
      for (const { archive, contentType } of archives) {
        const tile = await archive.getZxy(zoom, x, y);
        if (tile) {
          return { bytes: Buffer.from(tile.data), contentType };
        }
      }
      return undefined;
    },
  };
}
