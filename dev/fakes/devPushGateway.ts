import { createSocketPushGateway } from '@tandian/server/gateways/push/socketPushGateway';

export function createDevPushGateway() {
  return createSocketPushGateway();
}
