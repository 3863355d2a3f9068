import { createHash } from 'node:crypto';
import { MAX_TILE_ZOOM } from '@tandian/contracts';
import { z } from 'zod';
import type { ServerContext } from '../../infrastructure/context';
import { parseInput } from '../../infrastructure/http/parseInput';
import type { ServerModule } from '../../infrastructure/serverModule';
import { darkenTile, getTile } from './service';

const CACHE_CONTROL = 'public, max-age=86400, stale-while-revalidate=604800';

const indexSchema = z.coerce.number().int().min(0);
const addressSchema = z
  .object({ zoom: indexSchema.max(MAX_TILE_ZOOM), x: indexSchema, y: indexSchema })
  .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'x and y must be less than 2^zoom');
const querySchema = z.object({ theme: z.enum(['light', 'dark']).default('light') });

export function createTilesModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      // The route is public, because native map views send no headers.
      api.rawRouter.get('/tiles/:zoom/:x/:y', async (request, response) => {
        const address = parseInput(addressSchema, request.params, 'params');
        const { theme } = parseInput(querySchema, request.query, 'query');
        const lightTile = await getTile(context.gateways.tiles, address);
        const { bytes, contentType } = theme === 'dark' ? await darkenTile(lightTile) : lightTile;
        const digest = createHash('sha256').update(bytes).digest('base64url');
        response.set({ 'Content-Type': contentType, 'Cache-Control': CACHE_CONTROL, ETag: `"${digest}"` }).send(bytes);
      });
    },
  };
}
