import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Gateways } from '../gateways/gateways';
import type { Clock } from './clock';
import type { ServerConfig } from './config';

export interface ServerContext {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  config: ServerConfig;
  gateways: Gateways;
}

/** The authenticated caller. */
export interface Actor {
  id: string;
  /** HMAC of the phone number. It survives account deletion, so per-person limits use it as their key. */
  authSubject: string;
  sessionId: string;
  isAdmin: boolean;
}
