import type { PushGateway } from './pushGateway';

export function createSocketPushGateway(apiUrl: string): PushGateway {
  return { apiUrl };
}
