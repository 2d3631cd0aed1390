import { setTimeout } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';

import { mailPayloadSchema, SEND_MAIL_TASK } from './mail-queue.ts';
import { purgeDeletedRecords } from './purge.ts';
import type { AppContext } from '../context.ts';
import { deleteExpiredCredentials } from '../modules/auth/expired-credentials.ts';

/** Times are UTC. `fill` runs an occurrence that was missed while no process was up. */
const CRONTAB = `
30 2 * * * purge_deleted_records ?fill=1d
0 * * * * delete_expired_credentials
`;

const DATABASE_RETRY_DELAY_MS = 1000;

async function waitForDatabase(context: AppContext): Promise<void> {
  try {
    await context.database.execute(sql`select 1`);
  } catch (error) {
    context.logger.warn(error, 'A finished job is waiting for the database');
    await setTimeout(DATABASE_RETRY_DELAY_MS);
    await waitForDatabase(context);
  }
}

/** graphile-worker raises an unhandled rejection when it cannot store a job's result. */
function deferDuringOutage(context: AppContext, taskResult: Promise<void>): Promise<void> {
  return taskResult.finally(() => waitForDatabase(context));
}

export function buildRunnerOptions(context: AppContext): RunnerOptions {
  return {
    pgPool: context.database.$client,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger[level === 'warning' ? 'warn' : level](message),
    ),
    taskList: {
      [SEND_MAIL_TASK]: (payload) =>
        deferDuringOutage(context, context.mailer.sendMail(mailPayloadSchema.parse(payload))),
      purge_deleted_records: () => deferDuringOutage(context, purgeDeletedRecords(context)),
      delete_expired_credentials: () => deferDuringOutage(context, deleteExpiredCredentials(context)),
    },
  };
}

/** Every server process starts a runner. Each job and cron occurrence runs in one of them. */
export function startJobRunner(context: AppContext): Promise<Runner> {
  return run({ ...buildRunnerOptions(context), crontab: CRONTAB });
}
