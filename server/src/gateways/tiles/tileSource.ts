export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export interface Tile {
  bytes: Buffer;
  contentType: string;
}

export interface TileSource {
  /** Returns undefined when the source has no tile at exactly this address. */
  readTile(address: TileAddress): Promise<Tile | undefined>;
}
