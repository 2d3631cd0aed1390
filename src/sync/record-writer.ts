import { v5 as generateUuidV5 } from 'uuid';

import { getKeyGroupAccessName, KEY_GROUP_ACCESS_NAMESPACE } from '@/server/src/rules/doors';
import type { FileEntity, WritableEntity } from '@/server/src/rules/enums';
import type { KeyGroupAccessPayload } from '@/src/api/generated/types.gen';
import type { QueryExecutor } from '@/src/database/local-database';
import { listPendingRecordEntries } from '@/src/database/repositories/outbox';
import { findRecordRow, findRecordRows } from '@/src/database/repositories/record-rows';
import { findScope } from '@/src/database/repositories/scopes';
import { localFiles } from '@/src/database/schema/local-files';
import type { OutboxEntry } from '@/src/database/schema/outbox';
import { type FieldValues, isSameValue } from '@/src/domain/field-values';
import { normalizeValues, type PayloadByEntity } from '@/src/domain/payloads';
import type { StoredFile } from '@/src/domain/stored-file';

import { rejectEntry } from './rejections';
import { findRootRecord } from './root-record';
import { enqueueEntries } from './visible-rows';

/** `setKeyGroupAccesses` writes the remaining entity. */
export type EditableEntity = Exclude<WritableEntity, 'keyGroupAccess'>;

type WriterOptions = { scopeId: string; userId: string; generateId(): string };

type Change = Pick<OutboxEntry, 'entity' | 'recordId'> &
  Partial<Pick<OutboxEntry, 'op' | 'isCreate' | 'payload' | 'baseValues'>>;

function pickFields(values: FieldValues, fields: string[]): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([field]) => fields.includes(field)));
}

/** Returns the change for the `values` that differ from `previousValues`, or null when none does. */
function buildUpdate(
  entity: EditableEntity,
  recordId: string,
  values: object,
  previousValues: FieldValues,
): Change | null {
  const newValues = normalizeValues(values);
  const fields = Object.keys(newValues).filter(
    (field) => !isSameValue(newValues[field], previousValues[field]),
  );
  if (fields.length === 0) {
    return null;
  }
  return {
    entity,
    recordId,
    payload: pickFields(newValues, fields),
    baseValues: pickFields(previousValues, fields),
  };
}

/** Writes visible rows and their outbox entries in one scope and one transaction. */
export class RecordWriter {
  /** Reads through it see the writes made so far. */
  readonly transaction: QueryExecutor;
  private readonly options: WriterOptions;

  constructor(transaction: QueryExecutor, options: WriterOptions) {
    this.transaction = transaction;
    this.options = options;
  }

  /** Returns the id. A property takes its scope's id. Create a parent before its photos. */
  async createRecord<E extends EditableEntity>(
    entity: E,
    payload: PayloadByEntity[E],
    id?: string,
  ): Promise<string> {
    const recordId = entity === 'property' ? this.options.scopeId : (id ?? this.options.generateId());
    await this.createRecords(entity, [{ id: recordId, payload }]);
    return recordId;
  }

  /** Takes a fixed number of statements, so use it for imports. */
  createRecords<E extends EditableEntity>(
    entity: E,
    records: { id: string; payload: PayloadByEntity[E] }[],
  ): Promise<void> {
    return this.enqueueChanges(
      records.map(({ id, payload }) => ({
        entity,
        recordId: id,
        isCreate: true,
        payload: normalizeValues(payload),
      })),
    );
  }

  /**
   * Writes the `values` that differ from `baseValues`: the values when the form opened, by default the current
   * row. An edit of a record that is no longer on the device goes to "Not saved".
   */
  async updateRecord<E extends EditableEntity>(
    entity: E,
    recordId: string,
    values: Partial<PayloadByEntity[E]>,
    baseValues: Partial<PayloadByEntity[E]> = {},
  ): Promise<void> {
    const row = await findRecordRow(this.transaction, entity, recordId);
    const previousValues: FieldValues = { ...row, ...normalizeValues(baseValues) };
    const change = buildUpdate(entity, recordId, values, previousValues);
    if (!change) {
      return;
    }
    await this.enqueueChanges([change]);
    if (!row) {
      await this.rejectLastEdit(entity, recordId, { ...previousValues, ...change.payload });
    }
  }

  /** Updates current rows with a fixed number of statements. Skips records that are missing or deleted. */
  async updateRecords<E extends EditableEntity>(
    entity: E,
    updates: { id: string; values: Partial<PayloadByEntity[E]> }[],
  ): Promise<void> {
    const ids = updates.map(({ id }) => id);
    const rowsById = await findRecordRows(this.transaction, entity, ids);
    const changes = updates.map(({ id, values }) => {
      const row = rowsById.get(id);
      return row?.deletedAt === null ? buildUpdate(entity, id, values, row) : null;
    });
    await this.enqueueChanges(changes.filter((change) => change !== null));
  }

  /** Deleting a membership ends it. Does nothing when the record is missing or already deleted. */
  async deleteRecord(entity: EditableEntity, recordId: string): Promise<void> {
    const row = await findRecordRow(this.transaction, entity, recordId);
    if (row?.deletedAt === null) {
      await this.enqueueChanges([{ entity, recordId, op: 'delete' }]);
    }
  }

  restoreRecord(entity: EditableEntity, recordId: string): Promise<void> {
    return this.enqueueChanges([{ entity, recordId, payload: { deletedAt: null } }]);
  }

  /** Sets cells of the locking plan, skipping those that already have the value. */
  async setKeyGroupAccesses(accesses: KeyGroupAccessPayload[]): Promise<void> {
    const payloadsById = new Map(
      accesses.map(({ keyGroupId, doorId, granted }) => [
        generateUuidV5(getKeyGroupAccessName(keyGroupId, doorId), KEY_GROUP_ACCESS_NAMESPACE),
        { keyGroupId, doorId, granted },
      ]),
    );
    const rowsById = await findRecordRows(this.transaction, 'keyGroupAccess', [...payloadsById.keys()]);
    await this.enqueueChanges(
      [...payloadsById]
        .filter(([recordId, { granted }]) => granted !== (rowsById.get(recordId)?.granted ?? false))
        .map(([recordId, payload]) => ({ entity: 'keyGroupAccess', recordId, isCreate: true, payload })),
    );
  }

  /** Queues the file of a photo or document that was just created. The sync engine owns the file from now on. */
  async attachFile(
    entity: FileEntity,
    recordId: string,
    { fileName, mimeType, sizeBytes }: StoredFile,
  ): Promise<void> {
    await this.transaction.insert(localFiles).values({
      ...(await findRootRecord(this.transaction, entity, recordId)),
      fileName,
      mimeType,
      sizeBytes,
      scopeId: this.options.scopeId,
      entity,
      recordId,
      variant: 'original',
      uploadState: 'pending',
      lastUsedAt: new Date().toISOString(),
    });
  }

  private enqueueChanges(changes: Change[]): Promise<void> {
    const { scopeId, userId } = this.options;
    const createdAt = new Date().toISOString();
    const entries = changes.map(
      ({ entity, recordId, op = 'upsert', isCreate = false, payload = {}, baseValues = {} }): OutboxEntry => {
        // A message's clientId is both ids, so `message:send` and a push deduplicate each other.
        const id = entity === 'message' && isCreate ? recordId : this.options.generateId();
        return { id, scopeId, entity, recordId, op, isCreate, payload, baseValues, createdAt };
      },
    );
    return enqueueEntries(this.transaction, entries, userId);
  }

  private async rejectLastEdit(
    entity: EditableEntity,
    recordId: string,
    formValues: FieldValues,
  ): Promise<void> {
    const code = (await findScope(this.transaction, this.options.scopeId))
      ? 'record_deleted'
      : 'not_a_member';
    // An earlier entry may be in flight, so the server decides on it.
    const entry = (await listPendingRecordEntries(this.transaction, entity, [recordId])).at(-1);
    if (entry) {
      await rejectEntry(this.transaction, entry, code, formValues);
    }
  }
}
