import { setTimeout } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCronItems, run, runOnce, type Runner, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import type { ServerContext } from './context';
import { type Database, executeStatement } from './database';
import type { ServerModule } from './serverModule';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

/** Inside a transaction, the job exists only if that transaction commits. It replaces an identical waiting job. */
export async function enqueueJob(database: Database, name: string, payload: object): Promise<void> {
  const payloadJson = JSON.stringify(payload);
  await executeStatement(
    database,
    sql`SELECT graphile_worker.add_job(${name}, ${payloadJson}::json, job_key => ${name + payloadJson})`,
  );
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message));
}

export interface JobRunner {
  start(): void;
  /** Waits for running jobs. */
  stop(): Promise<void>;
  /** Runs every periodic task once, then the queued jobs. */
  runDueWork(): Promise<void>;
}

export function createJobRunner(context: ServerContext, modules: ServerModule[]): JobRunner {
  const jobs = modules.flatMap((module) => Object.entries(module.jobs ?? {}));
  const minuteTasks = modules.flatMap((module) => Object.entries(module.minuteTasks ?? {}));
  const hourlyTasks = modules.flatMap((module) => Object.entries(module.hourlyTasks ?? {}));

  const taskList: TaskList = {};
  for (const [name, runTask] of [...jobs, ...minuteTasks, ...hourlyTasks]) {
    taskList[name] = async (payload) => {
      await runTask(payload);
    };
  }
  const parsedCronItems = parseCronItems([
    ...minuteTasks.map(([task]) => ({ task, match: '* * * * *', options: { maxAttempts: 1, jobKey: task } })),
    ...hourlyTasks.map(([task]) => ({ task, match: '0 * * * *', options: { maxAttempts: 1, jobKey: task } })),
  ]);
  const options = { pgPool: context.pool, taskList, logger: createWorkerLogger(context.logger), noHandleSignals: true };
  let runner: Runner | undefined;
  let supervision: Promise<void> | undefined;
  let isStopped = false;

  /** graphile-worker stops itself after some database failures, so it is started again until `stop` is called. */
  async function superviseRunner(): Promise<void> {
    while (!isStopped) {
      try {
        runner = await run({ ...options, parsedCronItems, concurrency: JOB_CONCURRENCY });
        await (isStopped ? runner.stop() : runner.promise);
      } catch (error) {
        context.logger.error({ err: error }, 'job runner failed');
      }
      runner = undefined;
      await setTimeout(isStopped ? 0 : RESTART_DELAY_MS);
    }
  }

  return {
    start() {
      supervision = superviseRunner();
    },
    async stop() {
      isStopped = true;
      await runner?.stop();
      await supervision;
    },
    async runDueWork() {
      for (const [, runTask] of [...minuteTasks, ...hourlyTasks]) {
        await runTask();
      }
      await runOnce({ ...options });
    },
  };
}
