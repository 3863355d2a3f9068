import { z } from 'zod';
import type { CategoryId } from './categories';
import { createPageSchema, createTextSchema, emptySchema, idSchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema } from './merchants';
import { contentStatusSchema, rejectionReasonSchema } from './reviews';

export const videoKindSchema = z.enum(['user', 'class_record']);
export type VideoKind = z.infer<typeof videoKindSchema>;

export function canPostClassRecord({ categoryIds, isStaff }: { categoryIds: CategoryId[]; isStaff: boolean }): boolean {
  return isStaff && categoryIds.includes('education');
}

export const videoInputSchema = z.object({
  mediaId: idSchema,
  posterMediaId: idSchema.nullable().default(null),
  caption: createTextSchema(0, 200).default(''),
  kind: videoKindSchema.default('user'),
});
export type VideoInput = z.output<typeof videoInputSchema>;

export const videoSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  merchant: merchantReferenceSchema,
  userId: idSchema,
  nickname: z.string(),
  url: z.string(),
  posterUrl: z.string().nullable(),
  durationSec: z.int(),
  caption: z.string(),
  kind: videoKindSchema,
  status: contentStatusSchema,
  rejectionReason: rejectionReasonSchema.nullable(),
  createdAt: instantSchema,
});
export type Video = z.infer<typeof videoSchema>;

const videoQuerySchema = pageQuerySchema.extend({ kind: videoKindSchema.default('user') });
export type VideoQuery = z.output<typeof videoQuerySchema>;

export const videoEndpoints = {
  listVideos: {
    method: 'get',
    path: '/merchants/:merchantId/videos',
    access: 'public',
    query: videoQuerySchema,
    response: createPageSchema(videoSchema),
  },
  listOwnVideos: {
    method: 'get',
    path: '/me/videos',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(videoSchema),
  },
  createVideo: {
    method: 'post',
    path: '/merchants/:merchantId/videos',
    access: 'user',
    body: videoInputSchema,
    response: videoSchema,
  },
  getVideo: { method: 'get', path: '/videos/:videoId', access: 'public', response: videoSchema },
  deleteVideo: { method: 'delete', path: '/videos/:videoId', access: 'user', response: emptySchema },
} as const satisfies Record<string, Endpoint>;
