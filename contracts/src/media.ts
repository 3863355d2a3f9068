import { z } from 'zod';
import { idSchema } from './common';
import type { Endpoint } from './endpoint';

const MEBIBYTE = 1024 * 1024;
const MAX_PHOTO_SIZE = 20 * MEBIBYTE;
export const MAX_VIDEO_SIZE = 100 * MEBIBYTE;
export const MAX_VIDEO_SECONDS = 60;
export const UPLOAD_CHUNK_SIZE = MEBIBYTE;

/** A video has only the `full` variant. */
export const mediaVariantSchema = z.enum(['full', 'thumbnail']);
export type MediaVariant = z.infer<typeof mediaVariantSchema>;
export const MAX_EDGE_PIXELS: Record<MediaVariant, number> = { full: 2048, thumbnail: 560 };

export function getMediaPath(mediaId: string, variant: MediaVariant): string {
  return `/media/${mediaId}/${variant}`;
}

/** The URLs of unpublished media are signed, and expire. */
export const photoLinkSchema = z.object({ id: idSchema, url: z.string(), thumbnailUrl: z.string() });
export type PhotoLink = z.infer<typeof photoLinkSchema>;

export function createMediaIdsSchema(maxCount: number) {
  return z
    .array(idSchema)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length, 'must not contain a duplicate id');
}

/** `size` is in bytes and `duration` in seconds. */
const uploadInputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('photo'), size: z.int().min(1).max(MAX_PHOTO_SIZE) }),
  z.object({
    kind: z.literal('video'),
    size: z.int().min(1).max(MAX_VIDEO_SIZE),
    duration: z.number().min(0).max(MAX_VIDEO_SECONDS).nullish(),
  }),
]);
export type UploadInput = z.infer<typeof uploadInputSchema>;
export type MediaKind = UploadInput['kind'];

const uploadSchema = z.object({
  id: idSchema,
  /** Accepts `PUT` requests with `Content-Range`, and answers each with this object. */
  uploadUrl: z.string(),
  /** The count of stored bytes, which is where the next chunk starts. */
  offset: z.int(),
  /** Null until the server has accepted the whole file. */
  url: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const mediaEndpoints = {
  createUpload: { method: 'post', path: '/media', access: 'user', body: uploadInputSchema, response: uploadSchema },
  getUpload: { method: 'get', path: '/media/:mediaId', access: 'user', response: uploadSchema },
} as const satisfies Record<string, Endpoint>;
