import type { PushGateway } from './pushGateway';

export function createSocketPushGateway(): PushGateway {
  return {};
}
