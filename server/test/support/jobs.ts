import { runOnce } from 'graphile-worker';

import { buildRunnerOptions } from '../../src/jobs/job-runner.ts';

/** Runs every queued job once, including those that wait for a retry. */
export async function runQueuedJobs(context) {
  await context.database.$client.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())',
  );
  await runOnce(buildRunnerOptions(context));
}
