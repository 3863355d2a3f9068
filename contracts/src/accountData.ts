import { z } from 'zod';
import { createListSchema, emptySchema, idSchema } from './common';
import type { Endpoint } from './endpoint';

/** `order` is unpaid or unfulfilled. `merchant` is owned by the user and owes customers something. */
const deletionBlockerSchema = z.object({ kind: z.enum(['order', 'merchant']), id: idSchema, title: z.string() });
export type DeletionBlocker = z.infer<typeof deletionBlockerSchema>;

/** The user's rows, by kind. */
const accountDataSchema = z.record(z.string(), z.array(z.unknown()));
export type AccountData = z.infer<typeof accountDataSchema>;

export const accountDataEndpoints = {
  exportAccountData: {
    method: 'get',
    path: '/me/export',
    access: 'user',
    response: z.object({ exportedAt: z.string(), data: accountDataSchema }),
  },
  listDeletionBlockers: {
    method: 'get',
    path: '/me/deletion-blockers',
    access: 'user',
    response: createListSchema(deletionBlockerSchema),
  },
  deleteAccount: { method: 'delete', path: '/me', access: 'user', response: emptySchema },
} as const satisfies Record<string, Endpoint>;
