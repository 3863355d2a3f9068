import { existsSync } from 'node:fs';
import path from 'node:path';
import { TILE_SIZE } from '@tandian/contracts';
import { createPmtilesSource } from '@tandian/server/gateways/tiles/pmtilesSource';
import type { Tile, TileAddress, TileSource } from '@tandian/server/gateways/tiles/tileSource';
import sharp from 'sharp';

/** Each layer draws `shapes`, in a 100 × 100 box, once in every tile of its `zoom`. */
const LAYERS = [
  { zoom: 17, shapes: '<path d="M0 50H100M50 0V100" stroke="#FBF9F5" stroke-width="7"/>' },
  { zoom: 14, shapes: '<path d="M20 32h23v11H20zM70 70h11v23H70z" fill="#CFE3C8"/>' },
  { zoom: 15, shapes: '<path d="M0 37.5H100M37.5 0V100" stroke="#FFFFFF" stroke-width="3.5"/>' },
  { zoom: 12, shapes: '<path d="M0 40Q25 20 50 40T100 40" fill="none" stroke="#B5D5EA" stroke-width="1.5"/>' },
];
/** A layer that is more levels above the tile's zoom is too fine to see. */
const MAX_DETAIL_LEVELS = 4;

async function drawSchematicTile({ zoom, x, y }: TileAddress): Promise<Tile> {
  const groups = LAYERS.filter((layer) => layer.zoom - zoom <= MAX_DETAIL_LEVELS).flatMap((layer) => {
    const boxSize = TILE_SIZE * 2 ** (zoom - layer.zoom);
    const listOffsets = (tileIndex: number) =>
      Array.from(
        { length: Math.ceil(TILE_SIZE / boxSize) },
        (_value, index) => index * boxSize - ((tileIndex * TILE_SIZE) % boxSize),
      );
    return listOffsets(x).flatMap((left) =>
      listOffsets(y).map(
        (top) => `<g transform="translate(${left} ${top}) scale(${boxSize / 100})">${layer.shapes}</g>`,
      ),
    );
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">
    <rect width="100%" height="100%" fill="#EAE4D9"/>${groups.join('')}</svg>`;
  return { bytes: await sharp(Buffer.from(svg)).png().toBuffer(), contentType: 'image/png' };
}

/** The archives in the `tiles` subdirectory of `dataDirectory`, or a schematic street grid without it. */
export async function createDevTileSource(dataDirectory: string | undefined): Promise<TileSource> {
  const tileDirectory = dataDirectory && path.join(dataDirectory, 'tiles');
  return tileDirectory && existsSync(tileDirectory)
    ? createPmtilesSource(tileDirectory)
    : { readTile: drawSchematicTile };
}
