import type { TileSource } from '@tandian/server/gateways/tiles/tileSource';

export async function createDevTileSource(dataDirectory: string | undefined): Promise<TileSource> {
  return { dataDirectory };
}
