import { idSchema, mediaVariantSchema } from '@tandian/contracts';
import { z } from 'zod';
import type { ServerContext } from '../../infrastructure/context';
import { parseInput } from '../../infrastructure/http/parseInput';
import type { ServerModule } from '../../infrastructure/serverModule';
import { getPublicMediaPath } from './service';

const downloadParamsSchema = z.object({ mediaId: idSchema, variant: mediaVariantSchema });

export function createMediaModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      api.rawRouter.get('/media/:mediaId/:variant', async (request, response) => {
        const { mediaId, variant } = parseInput(downloadParamsSchema, request.params, 'params');
        const filePath = await getPublicMediaPath(context, mediaId, variant);
        response.sendFile(filePath, { maxAge: '1h', dotfiles: 'allow', headers: { 'Content-Type': 'image/jpeg' } });
      });
    },
  };
}
