import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { type StoredFile, storeUpload, type UploadStream } from './store-upload.ts';
import type { AppContext } from '../../context.ts';
import { tablesByEntity } from '../../database/schema/records.ts';
import { ApiError } from '../../errors.ts';
import type { FileEntity } from '../../rules/enums.ts';
import type { User } from '../auth/authenticate.ts';
import { authorizeWrite, type WriteIntent } from '../sync/push/authorize.ts';
import { validateNotDeleted } from '../sync/push/deletion.ts';
import { listParents } from '../sync/references.ts';
import { selectRows } from '../sync/repository.ts';
import type { Row } from '../sync/rows.ts';
import type { ScopeState } from '../sync/scope-state.ts';
import { loadRowsById, writeScope } from '../sync/write-scope.ts';

type UploadTarget = { entity: FileEntity; recordId: string };

/** Applies the checks of a pushed update to the target, then calls `stageChanges` under the scope lock. */
async function writeTarget<Result>(
  context: AppContext,
  user: User,
  { entity, recordId }: UploadTarget,
  stageChanges: (row: Row<FileEntity>, state: ScopeState) => Result,
): Promise<Result> {
  const [unlockedRow] = await selectRows(context.database, entity, eq(tablesByEntity[entity].id, recordId));
  if (!unlockedRow) {
    throw new ApiError('record_deleted', `No ${entity} has recordId ${recordId}`);
  }
  return writeScope(context, unlockedRow.scopeId, async (write) => {
    const { state } = write;
    await loadRowsById(write, [{ entity, id: recordId }, ...listParents(entity, unlockedRow)]);
    const row = state.findRow(entity, recordId);
    const intent: WriteIntent = { entity, recordId, operation: 'update', payload: {} };
    const code =
      authorizeWrite(intent, { config: context.config, user, state }) ?? validateNotDeleted(intent, state);
    if (code || !row) {
      throw new ApiError(code ?? 'record_deleted', `User ${user.id} cannot update ${entity} ${recordId}`);
    }
    return stageChanges(row, state);
  });
}

/** Returns the record's `storageKey`, which is another upload's if that one committed first. */
function attachFile(
  context: AppContext,
  user: User,
  target: UploadTarget,
  file: StoredFile,
): Promise<string> {
  return writeTarget(context, user, target, (row, state) => {
    if (row.storageKey === null) {
      state.saveRow(target.entity, { ...row, ...file });
    }
    return row.storageKey ?? file.storageKey;
  });
}

/** Stores the record's file and returns its `storageKey`. A repeated upload returns the first key. */
export async function uploadFile(
  context: AppContext,
  user: User,
  target: UploadTarget,
  content: UploadStream,
): Promise<string> {
  const { fileStore } = context;
  const existingKey = await writeTarget(context, user, target, (row) => row.storageKey);
  if (existingKey !== null) {
    return existingKey;
  }

  const storageKey = randomUUID();
  let file: StoredFile | undefined;
  try {
    file = await storeUpload(fileStore, storageKey, target.entity, content);
    const attachedKey = await attachFile(context, user, target, file);
    if (attachedKey !== storageKey) {
      await fileStore.deleteFile(storageKey);
    }
    return attachedKey;
  } catch (error) {
    // After a database error the commit may have succeeded, so the record may reference the file.
    if (!file || error instanceof ApiError) {
      await fileStore.deleteFile(storageKey);
    }
    throw error;
  }
}
