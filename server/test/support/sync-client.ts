import { randomUUID } from 'node:crypto';

export function buildCreateEntry(entity, payload, recordId = randomUUID()) {
  return { id: randomUUID(), entity, op: 'upsert', recordId, isCreate: true, baseVersion: 0, payload };
}

export function buildUpdateEntry(entity, record, payload) {
  return { ...buildCreateEntry(entity, payload, record.id), isCreate: false, baseVersion: record.version };
}

function buildDeleteEntry(entity, record) {
  return { ...buildUpdateEntry(entity, record, {}), op: 'delete' };
}

function requireRecord({ status, code, record }) {
  if (status !== 200) {
    throw new Error(`Expected push status 200, received ${status} ${code}`);
  }
  return record;
}

/**
 * Calls the sync routes as `user` for one scope. The `push*` methods return the entry's result. The `*Record`
 * methods return the record and throw when the entry is rejected.
 */
export function createSyncClient({ app }, user, scopeId) {
  const { headers } = user;

  function pushEntries(entries, { epoch } = {}) {
    return app.inject({ method: 'POST', url: '/sync/push', headers, payload: { scopeId, epoch, entries } });
  }

  async function pushEntry(entry) {
    const response = await pushEntries([entry]);
    const { results } = response.json();
    if (!results) {
      throw new Error(`Expected push results, received ${response.statusCode} ${response.body}`);
    }
    return results[0];
  }

  function pullPage(query = {}) {
    return app.inject({ url: '/sync/pull', headers, query: { scopeId, ...query } });
  }

  async function pullRecords(entity) {
    let page = (await pullPage()).json();
    const records = [...page.changes[entity]];
    while (page.hasMore) {
      page = (await pullPage({ since: page.cursor })).json();
      records.push(...page.changes[entity]);
    }
    return records;
  }

  const listScopes = async () => (await app.inject({ url: '/sync/scopes', headers })).json();
  const pushCreate = (entity, payload, recordId) => pushEntry(buildCreateEntry(entity, payload, recordId));
  const pushUpdate = (entity, record, payload) => pushEntry(buildUpdateEntry(entity, record, payload));
  const pushDelete = (entity, record) => pushEntry(buildDeleteEntry(entity, record));

  return {
    user,
    scopeId,
    pushEntries,
    pushEntry,
    pushCreate,
    pushUpdate,
    pushDelete,
    pushRestore: (entity, record) => pushUpdate(entity, record, { deletedAt: null }),
    createRecord: (entity, payload, recordId) => pushCreate(entity, payload, recordId).then(requireRecord),
    updateRecord: (entity, record, payload) => pushUpdate(entity, record, payload).then(requireRecord),
    deleteRecord: (entity, record) => pushDelete(entity, record).then(requireRecord),
    pullPage,
    pullRecords,
    pullRecord: async (entity, id) => (await pullRecords(entity)).find((record) => record.id === id),
    listScopes,
    listScopeIds: async () => (await listScopes()).scopes.map((scope) => scope.id),
  };
}
