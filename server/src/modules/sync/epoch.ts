import { sql } from 'drizzle-orm';

import type { QueryExecutor } from '../../database/connection.ts';
import { ApiError } from '../../errors.ts';

/**
 * Identifies the database's history. A restore changes the cluster identifier (new cluster), the WAL timeline
 * (point-in-time recovery) or the table OID (`pg_restore`); a restart or a migration changes none.
 */
export async function getEpoch(executor: QueryExecutor): Promise<string> {
  const { rows } = await executor.execute<{ epoch: string }>(sql`
    select md5(concat_ws(
      ':', system_identifier, left(pg_walfile_name(pg_current_wal_lsn()), 8), 'scopes'::regclass::oid
    )) as epoch
    from pg_control_system()`);
  if (!rows[0]) {
    throw new Error('pg_control_system() returned no row');
  }
  return rows[0].epoch;
}

/** `clientEpoch` is undefined on a device that has not synchronized yet. */
export async function requireCurrentEpoch(
  executor: QueryExecutor,
  clientEpoch: string | undefined,
): Promise<void> {
  if (clientEpoch !== undefined && clientEpoch !== (await getEpoch(executor))) {
    throw new ApiError('epoch_changed', `epoch ${clientEpoch} predates a restore of the database`);
  }
}
