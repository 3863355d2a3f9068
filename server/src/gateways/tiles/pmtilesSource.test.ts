import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { expect, it } from 'vitest';
import { runWithTemporaryFiles } from '../../../testing/temporaryFiles';
import { createPmtilesSource } from './pmtilesSource';

const HEADER_LENGTH = 127;
const ADDRESS = { zoom: 2, x: 1, y: 3 };

/** A version 3 archive with one tile. Each directory value fits in a one-byte varint. */
function buildArchive({ zoom, x, y }, content, tileType = TileType.Jpeg) {
  const directory = Buffer.from([1, zxyToTileId(zoom, x, y), 1, content.length, 1]);
  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles\x03');
  header.writeUInt32LE(HEADER_LENGTH, 8);
  header.writeUInt32LE(directory.length, 16);
  header.writeUInt32LE(HEADER_LENGTH + directory.length, 56);
  header.set([Compression.None, Compression.None, tileType, zoom, zoom], 97);
  return Buffer.concat([header, directory, Buffer.from(content)]);
}

function readTileFromFiles(files) {
  return runWithTemporaryFiles(files, async (directory) => (await createPmtilesSource(directory)).readTile(ADDRESS));
}

it('reads a tile from the archive that has it', async () => {
  const tile = await readTileFromFiles({
    'a.pmtiles': buildArchive({ ...ADDRESS, x: 0 }, 'first'),
    'b.pmtiles': buildArchive(ADDRESS, 'second'),
    'README.md': 'Not an archive',
  });

  expect(tile).toEqual({ bytes: Buffer.from('second'), contentType: 'image/jpeg' });
});

it('returns undefined for a tile that no archive has', async () => {
  expect(await readTileFromFiles({ 'a.pmtiles': buildArchive({ ...ADDRESS, x: 0 }, 'first') })).toBeUndefined();
});

it('refuses a vector archive', async () => {
  await expect(readTileFromFiles({ 'a.pmtiles': buildArchive(ADDRESS, 'x', TileType.Mvt) })).rejects.toThrow(
    'a.pmtiles must contain PNG, JPEG or WebP tiles',
  );
});

it('names a corrupt archive', async () => {
  await expect(readTileFromFiles({ 'a.pmtiles': 'corrupt' })).rejects.toThrow('a.pmtiles is not a readable');
});

it('reports tiles as unavailable without TILE_DIRECTORY', async () => {
  const source = await createPmtilesSource(undefined);

  await expect(source.readTile(ADDRESS)).rejects.toMatchObject({ code: 'service_unavailable' });
});
