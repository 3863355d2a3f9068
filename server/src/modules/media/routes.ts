import { idSchema, mediaEndpoints, mediaVariantSchema } from '@tandian/contracts';
import type { Request } from 'express';
import { z } from 'zod';
import { ApiError, requireFound } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { parseInput } from '../../infrastructure/http/parseInput';
import { type ApiRouter, registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { deleteAbandonedMedia, getMediaFile } from './service';
import { type ChunkRange, createUpload, getUpload, storeChunk } from './uploadService';

const CONTENT_RANGE_PATTERN = /^bytes (\d{1,10})-(\d{1,10})\/(\d{1,10})$/;
const downloadParamsSchema = z.object({ mediaId: idSchema, variant: mediaVariantSchema });
const signatureSchema = z.object({ expires: z.string().default(''), signature: z.string().default('') });

/** Node.js reads no more than `Content-Length` bytes, so checking that header bounds the real size of the chunk. */
function parseChunkRange({ headers }: Request): ChunkRange {
  const [, start, end, totalSize] = CONTENT_RANGE_PATTERN.exec(headers['content-range'] ?? '') ?? [];
  const range = { start: Number(start), end: Number(end), totalSize: Number(totalSize) };
  if (!(range.start <= range.end && range.end < range.totalSize)) {
    throw new ApiError('invalid_input', 'Content-Range must be "bytes start-end/total" with start <= end < total');
  }
  const expectedLength = range.end - range.start + 1;
  if (Number(headers['content-length']) !== expectedLength) {
    throw new ApiError('invalid_input', `Content-Length must be ${expectedLength}, the length of Content-Range`);
  }
  return range;
}

function registerChunkRoute(context: ServerContext, api: ApiRouter): void {
  api.rawRouter.put('/media/:mediaId', async (request, response) => {
    const actor = requireFound(await api.authorizeRequest(request, mediaEndpoints.createUpload), 'the caller');
    const mediaId = parseInput(idSchema, request.params.mediaId, 'params.mediaId');
    try {
      response.json(await storeChunk(context, actor.id, mediaId, parseChunkRange(request), request));
    } catch (error) {
      // A lost connection is not a server failure: the client resumes from the stored offset.
      if (!(error instanceof Error && error.message === 'aborted')) {
        throw error;
      }
    }
  });
}

function registerDownloadRoute(context: ServerContext, api: ApiRouter): void {
  api.rawRouter.get('/media/:mediaId/:variant', async (request, response, next) => {
    const { mediaId, variant } = parseInput(downloadParamsSchema, request.params, 'params');
    const signature = parseInput(signatureSchema, request.query, 'query');
    const { filePath, headers } = await getMediaFile(context, mediaId, variant, signature);
    response.sendFile(filePath, { dotfiles: 'allow', headers }, (error?: Error & { status?: number }) => {
      // Players routinely close a connection before the end of the file.
      if (!error || response.destroyed) {
        return;
      }
      if (error.status === 412 || error.status === 416) {
        response.status(error.status).end();
      } else {
        next(error.status === 404 ? new ApiError('not_found', `mediaId ${mediaId} has no ${variant} variant`) : error);
      }
    });
  });
}

export function createMediaModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, mediaEndpoints.createUpload, ({ actor, body }) => createUpload(context, actor.id, body));
      registerEndpoint(api, mediaEndpoints.getUpload, ({ actor, params }) =>
        getUpload(context, actor.id, params.mediaId),
      );
      registerChunkRoute(context, api);
      registerDownloadRoute(context, api);
    },
    hourlyTasks: { deleteAbandonedMedia: () => deleteAbandonedMedia(context) },
  };
}
