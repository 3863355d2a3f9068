import type { ApiRouter } from './http/registerEndpoint';

export type Task = () => Promise<unknown>;

/** What a feature contributes to the server. */
export interface ServerModule {
  registerRoutes?(api: ApiRouter): void;
  /** Handlers for `enqueueJob`, by job name. A job can run more than once. */
  jobs?: Record<string, (payload: unknown) => Promise<unknown>>;
  /** Tasks that apply due transitions each minute, by name. */
  minuteTasks?: Record<string, Task>;
  hourlyTasks?: Record<string, Task>;
}
