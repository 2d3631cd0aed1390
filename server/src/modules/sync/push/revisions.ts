import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { PushContext } from './entity-rules.ts';
import type { WritableEntity } from '../../../rules/enums.ts';
import type { FieldValues, Row } from '../rows.ts';
import type { ScopeState } from '../scope-state.ts';

/** Columns that the server derives, which the history omits. */
const DERIVED_FIELDS = new Set(['version', 'changeSeq', 'updatedAt', 'anchorDay']);

type RevisionInput = {
  entity: WritableEntity;
  previousRow: Row<WritableEntity>;
  row: Row<WritableEntity>;
  conflictFields?: string[];
};

type AuthoredRow = {
  id: string;
  authorId?: string;
  uploadedBy?: string;
  doneBy?: string;
  createdBy?: string;
};

export function listChangedFields(previousRow: FieldValues, row: FieldValues): string[] {
  return Object.keys(row).filter(
    (field) => !DERIVED_FIELDS.has(field) && !isDeepStrictEqual(previousRow[field], row[field]),
  );
}

function pickFields(row: FieldValues, fields: string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, row[field]]));
}

/** Returns the author of the field's latest revision, or else the record's author if it stores one. */
function findLastWriterId(state: ScopeState, row: AuthoredRow, field: string): string | undefined {
  const [latestRevision] = state
    .listRows('revision')
    .filter((revision) => revision.recordId === row.id && field in revision.newValues)
    .sort((first, second) => second.recordVersion - first.recordVersion);
  return latestRevision?.authorId ?? row.authorId ?? row.uploadedBy ?? row.doneBy ?? row.createdBy;
}

export function saveRevision(
  { entity, previousRow, row, conflictFields = [] }: RevisionInput,
  { state, user }: PushContext,
): void {
  const changedFields = listChangedFields(previousRow, row);
  const overwrittenFields = changedFields.filter((field) => conflictFields.includes(field));
  const overwrittenAuthorIds = overwrittenFields.flatMap(
    (field) => findLastWriterId(state, previousRow, field) ?? [],
  );
  state.saveRow('revision', {
    entity,
    recordId: row.id,
    recordVersion: row.version,
    authorId: user.id,
    previousValues: pickFields(previousRow, changedFields),
    newValues: pickFields(row, changedFields),
    conflictFields: overwrittenFields,
    overwrittenAuthorIds: [...new Set(overwrittenAuthorIds)],
    ...state.buildBaseColumns(randomUUID()),
  });
}
