import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DOOR_IMPORT_FIELDS } from '@/server/src/rules/enums';
import type { ImportMapping, ImportPreview } from '@/src/api/generated/types.gen';
import type { Action } from '@/src/hooks/useAction';
import { joinDetails } from '@/src/i18n/format';

import { formatColumnName, formatImportField } from './import-labels';
import { FieldRow } from '../form/FieldRow';
import { SelectInput } from '../form/SelectInput';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';

const HEADING_ROW_OPTION_COUNT = 50;
const FIELDS_BY_KIND = { doors: DOOR_IMPORT_FIELDS, lockingPlan: ['label', 'keyGroup'] } as const;

type Props = { preview: ImportPreview; changeMapping: Action<ImportMapping>; onClose: () => void };

export function MappingSheet({ preview, changeMapping, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, sheetNames, sheetIndex, headingRowNumber, columns } = preview;
  const fieldOptions = FIELDS_BY_KIND[kind].map((value) => ({ value, label: formatImportField(value) }));
  const rowOptions = Array.from({ length: HEADING_ROW_OPTION_COUNT }, (_, index) => ({
    value: String(index + 1),
    label: t('imports.row', { number: index + 1 }),
  }));

  function assignField(columnIndex: number, selectedValue: string | null): void {
    const newField = fieldOptions.find(({ value }) => value === selectedValue)?.value ?? null;
    // Only key groups can have several columns.
    const fields = columns.map(({ field }) => (field === newField && field !== 'keyGroup' ? null : field));
    fields[columnIndex] = newField;
    changeMapping.run({ sheetIndex, headingRowNumber, fields });
  }

  return (
    <Sheet onClose={onClose}>
      <SheetContent title={t('imports.columns')}>
        <FieldRow>
          {sheetNames.length > 1 && (
            <SelectInput
              label={t('imports.sheet')}
              options={sheetNames.map((label, index) => ({ value: String(index), label }))}
              value={String(sheetIndex)}
              onChange={(value) => changeMapping.run({ sheetIndex: Number(value) })}
            />
          )}
          <SelectInput
            label={t('imports.headingRow')}
            emptyLabel={t('common.none')}
            options={rowOptions}
            value={String(headingRowNumber)}
            onChange={(value) => changeMapping.run({ sheetIndex, headingRowNumber: Number(value) })}
          />
        </FieldRow>
        {columns.map((column) => (
          <SelectInput
            key={column.index}
            label={formatColumnName(column)}
            hint={joinDetails(...column.sampleValues)}
            emptyLabel={t('imports.ignore')}
            options={fieldOptions}
            value={column.field}
            onChange={(value) => assignField(column.index, value)}
          />
        ))}
        <PillButton label={t('common.done')} isLoading={changeMapping.isPending} onPress={onClose} />
      </SheetContent>
    </Sheet>
  );
}
