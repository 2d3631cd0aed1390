import { z } from 'zod';

import type * as enums from '@/server/src/rules/enums';
import { zInspectionPayload, zReminderPayload } from '@/src/api/generated/zod.gen';
import type { FieldValues } from '@/src/domain/field-values';
import {
  type DisplayField,
  getRecordName,
  isEmptyValue,
  listDisplayFields,
  type NamesById,
  REFERENCED_ENTITIES_BY_FIELD,
} from '@/src/domain/record-fields';

import { formatCalendarDate } from './format';
import { i18n } from './index';

const checklistSchema = z.union([zReminderPayload.shape.checklist, zInspectionPayload.shape.checklist]);

function formatChecklist(value: unknown): string {
  return checklistSchema
    .parse(value)
    .map((item) =>
      typeof item === 'string'
        ? item
        : i18n.t('common.labelAndValue', {
            label: item.label,
            value: i18n.t(`terms.inspectionResult.${item.passed ? 'pass' : 'fail'}`),
          }),
    )
    .join('\n');
}

/** Translates the value of an enum field, and returns any other text unchanged. */
function formatText(entity: enums.WritableEntity, field: DisplayField, text: string): string {
  switch (field) {
    case 'role':
      return i18n.t(`terms.role.${text}`, text);
    case 'trade':
      return i18n.t(`terms.trade.${text}`, text);
    case 'status':
      return i18n.t(`terms.measureStatus.${text}`, text);
    case 'type':
      return i18n.t(`terms.documentType.${text}`, text);
    case 'kind':
      return entity === 'zone' ? i18n.t(`terms.zoneKind.${text}`, text) : text;
    case 'intervalUnit':
      return i18n.t(`terms.intervalUnit.${text}`, text);
    case 'result':
      return i18n.t(`terms.inspectionResult.${text}`, text);
    case 'priority':
      return i18n.t(`terms.ticketPriority.${text}`, text);
    case 'state':
      return i18n.t(`terms.ticketState.${text}`, text);
    default:
      return text;
  }
}

export function formatFieldValue(
  entity: enums.WritableEntity,
  field: DisplayField,
  value: unknown,
  namesById: NamesById,
): string {
  if (isEmptyValue(value)) {
    return i18n.t('history.value.empty');
  }
  const text = String(value);
  if (field in REFERENCED_ENTITIES_BY_FIELD) {
    return namesById[text] ?? i18n.t('history.value.unavailable');
  }
  switch (field) {
    case 'assigneeId':
      return namesById[text] ?? i18n.t('members.formerMember');
    case 'issuedOn':
    case 'expiresOn':
    case 'installedOn':
    case 'nextDue':
      return formatCalendarDate(text);
    case 'active':
    case 'granted':
      return i18n.t(value ? 'history.value.yes' : 'history.value.no');
    case 'checklist':
      return formatChecklist(value);
    default:
      return formatText(entity, field, text);
  }
}

/** Returns one "Label: value" line per displayed field of `values`. */
export function formatFieldLines(
  entity: enums.WritableEntity,
  values: FieldValues,
  namesById: NamesById,
): string[] {
  return listDisplayFields(entity, values).map((field) =>
    i18n.t('common.labelAndValue', {
      label: i18n.t(`terms.field.${field}`),
      value: formatFieldValue(entity, field, values[field], namesById),
    }),
  );
}

/** Falls back to the entity's name. */
export function formatRecordName(entity: enums.WritableEntity, record: FieldValues): string {
  return getRecordName(record) || i18n.t(`terms.entity.${entity}`);
}
