import { z } from 'zod';
import { createPageSchema, emptySchema, idSchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';

/** `createdAt` is the time of the block. */
const blockedUserSchema = z.object({ id: idSchema, nickname: z.string(), createdAt: instantSchema });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const blockEndpoints = {
  listBlockedUsers: {
    method: 'get',
    path: '/me/blocked-users',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(blockedUserSchema),
  },
  blockUser: { method: 'put', path: '/me/blocked-users/:userId', access: 'user', response: emptySchema },
  unblockUser: { method: 'delete', path: '/me/blocked-users/:userId', access: 'user', response: emptySchema },
} as const satisfies Record<string, Endpoint>;
