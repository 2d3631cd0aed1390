import { expect, onTestFinished } from 'vitest';

import { startJobRunner } from '../../src/jobs/job-runner.ts';
import { it } from '../support/property-test.ts';
import { createRecord } from '../support/record-factories.ts';

async function startTestRunner(context) {
  const runner = await startJobRunner(context);
  onTestFinished(() => runner.stop());
  return runner;
}

async function countQueuedJobs({ database }) {
  return (await database.$client.query('select from graphile_worker.jobs')).rowCount;
}

it('sends an invitation once with two runners', async ({ context, owner }) => {
  await startTestRunner(context);
  await startTestRunner(context);

  const { email } = await createRecord(owner, 'membership');

  await expect.poll(() => countQueuedJobs(context), { timeout: 20_000 }).toBe(0);
  expect(context.sentMails).toMatchObject([{ to: email }]);
});
