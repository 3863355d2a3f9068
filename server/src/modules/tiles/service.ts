import { TILE_SIZE } from '@tandian/contracts';
import sharp, { type Sharp } from 'sharp';
import type { Tile, TileAddress, TileSource } from '../../gateways/tiles/tileSource';

/** An ancestor this many levels up contributes 4 × 4 pixels. */
const MAX_ANCESTOR_DISTANCE = 7;
const NEUTRAL_COLOR = '#EFEBE3';

async function encodeTile(image: Sharp): Promise<Tile> {
  return { bytes: await image.flatten({ background: NEUTRAL_COLOR }).jpeg().toBuffer(), contentType: 'image/jpeg' };
}

async function scaleFromAncestor(source: TileSource, { zoom, x, y }: TileAddress): Promise<Tile | undefined> {
  for (let distance = 1; distance <= Math.min(zoom, MAX_ANCESTOR_DISTANCE); distance += 1) {
    const scale = 2 ** distance;
    const ancestor = await source.readTile({
      zoom: zoom - distance,
      x: Math.floor(x / scale),
      y: Math.floor(y / scale),
    });
    if (ancestor) {
      const image = sharp(ancestor.bytes);
      const size = (await image.metadata()).width / scale;
      const region = { left: (x % scale) * size, top: (y % scale) * size, width: size, height: size };
      return encodeTile(image.extract(region).resize(TILE_SIZE));
    }
  }
  return undefined;
}

function createNeutralTile(): Promise<Tile> {
  return encodeTile(sharp({ create: { width: TILE_SIZE, height: TILE_SIZE, channels: 3, background: NEUTRAL_COLOR } }));
}

export async function getTile(source: TileSource, address: TileAddress): Promise<Tile> {
  return (await source.readTile(address)) ?? (await scaleFromAncestor(source, address)) ?? createNeutralTile();
}

/** Inverts lightness and keeps hues. The inversion is compressed, so that white roads stay above black. */
export function darkenTile(tile: Tile): Promise<Tile> {
  return encodeTile(sharp(tile.bytes).modulate({ hue: 180, saturation: 0.7 }).linear(-0.85, 240));
}
