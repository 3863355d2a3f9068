import type { Server } from 'node:http';
import type { ServerContext } from '../../infrastructure/context';

export async function startPushDelivery(
  context: ServerContext,
  httpServer: Server,
): Promise<{ stop(): Promise<void> }> {
  context.logger.debug({ isListening: httpServer.listening }, 'push delivery started');
  return { stop: async () => undefined };
}
