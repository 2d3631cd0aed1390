import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import { Client } from 'pg';

import { createDatabaseIfMissing, dropDatabase } from '@/dev/backend/database';

import { createFileRow, createRow, listRows, syncDevices } from '../support/device-actions';
import { createJpeg, setUpRealServer } from '../support/real-server';
import { waitUntil } from '../support/wait-until';

const runCommand = promisify(execFile);
const { createSharedProperty, getBackend, queryServer } = setUpRealServer();

it('stores every measure once when the server is killed in the middle of a push', async () => {
  const { owner, member, propertyId } = await createSharedProperty();
  await createRow(owner, propertyId, 'measure', { title: 'Acknowledged' });
  await syncDevices(owner);
  // This lock blocks the push after it has inserted its applied entries.
  const lockHolder = new Client({ connectionString: getBackend().environment.DATABASE_URL });
  await lockHolder.connect();
  await lockHolder.query('begin; lock table measures in share mode');
  await createRow(owner, propertyId, 'measure', { title: 'In flight' });
  await waitUntil(async () =>
    expect(
      await queryServer("select 1 from pg_locks where not granted and relation = 'measures'::regclass"),
    ).toHaveLength(1),
  );

  await getBackend().stopServer('SIGKILL');
  await lockHolder.end();
  await getBackend().restartServer();
  await syncDevices(owner, member);

  expect(await listRows(member, 'measure')).toMatchObject([
    { title: 'Acknowledged', measureNumber: 1 },
    { title: 'In flight', measureNumber: 2 },
  ]);
});

it('returns a measure and its photo to a database that pg_restore has reset to an earlier dump', async () => {
  const { owner, member, propertyId } = await createSharedProperty();
  const { DATABASE_URL, STORAGE_DIRECTORY } = getBackend().environment;
  const dumpPath = `${STORAGE_DIRECTORY}.dump`;
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, DATABASE_URL]);
  const parentId = await createRow(member, propertyId, 'measure', { title: 'After the backup' });
  await createFileRow(member, propertyId, 'photo', { parentId }, await createJpeg());
  await syncDevices(member);

  await getBackend().stopServer();
  await dropDatabase(DATABASE_URL);
  await createDatabaseIfMissing(DATABASE_URL);
  await runCommand('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${DATABASE_URL}`,
    dumpPath,
  ]).finally(() => rm(dumpPath));
  await getBackend().restartServer();
  await syncDevices(member, owner);

  expect(await listRows(owner, 'measure')).toMatchObject([{ title: 'After the backup' }]);
  expect(await listRows(owner, 'photo')).toMatchObject([{ storageKey: expect.any(String) }]);
});
