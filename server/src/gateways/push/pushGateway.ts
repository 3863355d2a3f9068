import type { Server } from 'node:http';
import type { PushMessage } from '@tandian/contracts';

/** One signed-in phone. */
export interface PushRecipient {
  userId: string;
  sessionId: string;
}

export interface PushHandlers {
  /** Rejects to refuse the connection. */
  authenticateToken(accessToken: string): Promise<PushRecipient>;
  onConnect(recipient: PushRecipient): void;
  onAcknowledge(recipient: PushRecipient, notificationId: string): void;
}

/** Reaches the phones that are connected to this server instance. */
export interface PushGateway {
  start(httpServer: Server, handlers: PushHandlers): void;
  sendToUser(userId: string, message: PushMessage): void;
  sendToSession(sessionId: string, message: PushMessage): void;
  /** A disconnected phone reconnects, and must authenticate again. */
  disconnectSession(sessionId: string): void;
  disconnectAll(): void;
  stop(): Promise<void>;
}
