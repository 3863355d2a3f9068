import type { PushMessage } from '@tandian/contracts';
import { createSocketPushGateway } from '@tandian/server/gateways/push/socketPushGateway';

const MAX_RECORD_COUNT = 1000;

/** Records the latest messages in memory, and also sends them over the real socket. */
export function createDevPushGateway() {
  const socketGateway = createSocketPushGateway();
  const records: { userId: string; message: PushMessage }[] = [];
  return {
    ...socketGateway,
    sendToUser(userId: string, message: PushMessage): void {
      records.push({ userId, message });
      if (records.length > MAX_RECORD_COUNT) {
        records.shift();
      }
      socketGateway.sendToUser(userId, message);
    },
    listMessages(userId: string): PushMessage[] {
      return records.filter((record) => record.userId === userId).map((record) => record.message);
    },
  };
}
