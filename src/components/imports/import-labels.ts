import { groupByKey } from '@/server/src/rules/group-by';
import type { ImportColumn } from '@/src/api/generated/types.gen';
import type { PlanError, PlannedRow } from '@/src/domain/imports/import-plan';
import { i18n } from '@/src/i18n';

const TERM_BY_FIELD = {
  label: 'label',
  floor: 'floor',
  room: 'room',
  fireRating: 'fireRating',
  cylinderNo: 'cylinderNo',
  zone: 'zoneId',
  compartmentA: 'compartmentAId',
  compartmentB: 'compartmentBId',
  keyGroup: 'keyGroupId',
} as const;

export function formatImportField(field: keyof typeof TERM_BY_FIELD): string {
  return i18n.t(`terms.field.${TERM_BY_FIELD[field]}`);
}

export function formatColumnName({ index, heading }: ImportColumn): string {
  return heading || i18n.t('imports.column', { number: index + 1 });
}

/** A new door lists its values, and a changed one also names the fields. */
export function formatRowChanges({ action, changes }: PlannedRow): string[] {
  return [...groupByKey(changes, ({ field }) => field)].map(([field, fieldChanges]) => {
    const value = fieldChanges.map((change) => change.value).join(', ');
    const label =
      field === 'granted' || field === 'revoked'
        ? i18n.t(`imports.change.${field}`)
        : formatImportField(field);
    return action === 'create' ? value : i18n.t('common.labelAndValue', { label, value });
  });
}

export function formatRowError({ code, columnIndex, value }: PlanError, columns: ImportColumn[]): string {
  const column = columns.find(({ index }) => index === columnIndex);
  return i18n.t(`imports.error.${code}`, { column: column && formatColumnName(column), value });
}
