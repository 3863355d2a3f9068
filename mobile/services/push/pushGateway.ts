import type { PushMessage } from '@tandian/contracts';

/** `unauthenticated` means that the server refused the token. */
export type PushStatus = 'connected' | 'disconnected' | 'unauthenticated';

export interface PushGateway {
  /** Connects with an access token, and keeps reconnecting until `unregister`. */
  register(token: string): void;
  unregister(): void;
  /** Returns a function that removes the handler, as does `onStatusChange`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  onStatusChange(handler: (status: PushStatus) => void): () => void;
}
