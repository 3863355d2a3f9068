import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const systemEndpoints = {
  checkHealth: { method: 'get', path: '/health', access: 'public', response: z.object({ status: z.literal('ok') }) },
} as const satisfies Record<string, Endpoint>;
