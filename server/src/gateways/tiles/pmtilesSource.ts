import { z } from 'zod';
import type { TileSource } from './tileSource';

export const tileSettingsSchema = z.object({ TILE_DIRECTORY: z.string().optional() });

export async function createPmtilesSource(tileDirectory: string | undefined): Promise<TileSource> {
  return { tileDirectory };
}
