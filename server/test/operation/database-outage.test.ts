import { sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { buildApp } from '../../src/app.ts';
import { createDependencies } from '../../src/dependencies.ts';
import { startJobRunner } from '../../src/jobs/job-runner.ts';
import { createAuthClient } from '../support/auth-client.ts';
import { createPropertyOwner, createRecord, prepareCreateEntry } from '../support/record-factories.ts';
import { startListening } from '../support/socket-client.ts';
import { startTcpListener } from '../support/tcp-listener.ts';
import { createTestContext } from '../support/test-context.ts';
import { setConnectionsAllowed, terminateConnections } from '../support/test-database.ts';

const context = await createTestContext();
const { app, database, config } = context;
afterAll(() => context.close());

/** The pool holds no connection once it has noticed every terminated one. */
async function simulateRestart() {
  await terminateConnections(config.DATABASE_URL);
  await expect.poll(() => database.$client.totalCount).toBe(0);
}

/** Makes each push wait after it has started writing. Returns a function that removes the delay. */
async function suspendMeasureInserts() {
  await database.execute(sql`
    create function suspend_insert() returns trigger language plpgsql as 'begin perform pg_sleep(60); return null; end';
    create trigger suspend_insert after insert on measures execute function suspend_insert()`);
  return () => database.execute(sql`drop function suspend_insert cascade`);
}

function countSuspendedQueries() {
  return database.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event = 'PgSleep'`);
}

it('returns database_unavailable, not 401, while PostgreSQL refuses connections', async () => {
  const auth = createAuthClient(context);
  const session = await auth.signIn();
  await setConnectionsAllowed(config.DATABASE_URL, false);
  onTestFinished(() => setConnectionsAllowed(config.DATABASE_URL, true));
  await simulateRestart();

  const responses = await Promise.all([
    app.inject('/health'),
    auth.getProfile(session),
    auth.refreshSession(session),
  ]);

  expect(responses.map((response) => response.json().code)).toEqual(Array(3).fill('database_unavailable'));
});

it('returns database_unavailable when the host at DATABASE_URL closes the connection', async () => {
  const port = await startTcpListener((socket) => socket.destroy());
  const secondApp = await buildApp(
    createDependencies({ ...config, DATABASE_URL: `postgres://127.0.0.1:${port}/emberproof` }),
  );
  onTestFinished(() => secondApp.close());

  const response = await secondApp.inject('/health');

  expect(response.json().code).toBe('database_unavailable');
});

it('applies a push once when a restart interrupts its transaction and the client repeats it', async () => {
  const owner = await createPropertyOwner(context);
  await createRecord(owner, 'measure', { title: 'Acknowledged' });
  const entry = await prepareCreateEntry(owner, 'measure', { title: 'Interrupted' });
  const resumeMeasureInserts = await suspendMeasureInserts();
  const interruptedResponse = owner.pushEntries([entry]).then((response) => response.json());
  await expect.poll(countSuspendedQueries).toBe(1);

  await simulateRestart();
  expect(await interruptedResponse).toMatchObject({ code: 'database_unavailable' });
  await resumeMeasureInserts();
  await owner.pushEntry(entry);

  expect(await owner.pullRecords('measure')).toMatchObject([
    { title: 'Acknowledged', measureNumber: 1 },
    { title: 'Interrupted', measureNumber: 2 },
  ]);
});

it('recovers when every pooled connection is lost and never released', async () => {
  const pool = database.$client;
  await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));

  await simulateRestart();

  expect((await app.inject('/health')).statusCode).toBe(200);
});

it('completes a job that finishes while PostgreSQL refuses connections', async () => {
  const owner = await createPropertyOwner(context);
  await createRecord(owner, 'membership');
  const logWarning = vi.spyOn(context.logger, 'warn');
  vi.spyOn(context.mailer, 'sendMail').mockImplementationOnce(async () => {
    await setConnectionsAllowed(config.DATABASE_URL, false);
    await terminateConnections(config.DATABASE_URL);
  });
  const jobRunner = await startJobRunner(context);
  onTestFinished(() => jobRunner.stop());
  await expect.poll(() => logWarning).toHaveBeenCalledWith(expect.any(Error), expect.stringContaining('job'));

  await setConnectionsAllowed(config.DATABASE_URL, true);

  await expect
    .poll(() => database.$count(sql`graphile_worker.jobs`, sql`task_identifier = 'send_mail'`))
    .toBe(0);
});

it('closes while the Socket.IO adapter is still connecting', async () => {
  const secondApp = await buildApp({ ...createDependencies(config), mailer: context.mailer });
  await startListening(secondApp);

  await secondApp.close();

  expect(secondApp.context.database.$client.ended).toBe(true);
});
