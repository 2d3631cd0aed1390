import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  countPlannedWrites,
  type ExistingRecords,
  IMPORT_ACTIONS,
  type ImportAction,
  type ImportPlan,
  type PlannedRow,
} from '@/src/domain/imports/import-plan';
import { type ImportSource, useImportPlan } from '@/src/hooks/useImport';
import { spacingScale } from '@/src/theme/tokens';

import { DefaultZoneField } from './DefaultZoneField';
import { ImportSummary } from './ImportSummary';
import { PlannedRowItem } from './PlannedRowItem';
import { ActionBar } from '../layout/ActionBar';
import { ChipRow } from '../ui/ChipRow';
import { FilterChip } from '../ui/FilterChip';
import { NoticeBanner } from '../ui/NoticeBanner';
import { PillButton } from '../ui/PillButton';
import { RowGroupItem } from '../ui/RowGroupItem';

type RowFilter = ImportAction | 'problems';

type Props = {
  source: ImportSource;
  existingRecords: ExistingRecords;
  /** True while the file is read again with another mapping. */
  isOutdated: boolean;
  onOpenMapping: () => void;
  onConfirm: (plan: ImportPlan) => void;
};

function filterRows(rows: PlannedRow[], filter: RowFilter | null): PlannedRow[] {
  return rows.filter(({ action, errors }) => (filter === 'problems' ? errors.length > 0 : action === filter));
}

export function ImportPlanView({
  source,
  existingRecords,
  isOutdated,
  onOpenMapping,
  onConfirm,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [zoneInput, setZoneInput] = useState('');
  const [filter, setFilter] = useState<RowFilter | null>(null);
  const plan = useImportPlan(source.preview, existingRecords, zoneInput);
  const filteredRows = filterRows(plan.rows, filter);
  const visibleRows = filteredRows.length > 0 ? filteredRows : plan.rows;
  const changedRowCount = plan.rows.filter(({ changes }) => changes.length > 0).length;
  const isZoneRequired =
    zoneInput !== '' || plan.rows.some(({ errors }) => errors[0]?.code === 'missing_zone');

  function renderFilterChip(value: RowFilter): ReactNode {
    const rowCount = filterRows(plan.rows, value).length;
    const label = t(value === 'problems' ? 'imports.problems' : `imports.action.${value}`);
    return (
      rowCount > 0 && (
        <FilterChip
          key={value}
          label={t('common.labelAndValue', { label, value: rowCount })}
          icon={value === 'problems' ? 'alert-triangle' : undefined}
          isSelected={value === filter}
          onPress={() => setFilter(value === filter ? null : value)}
        />
      )
    );
  }

  const header = (
    <View style={styles.header}>
      <ImportSummary source={source} plan={plan} onOpenMapping={onOpenMapping} />
      <ChipRow>{(['problems', ...IMPORT_ACTIONS] as const).map(renderFilterChip)}</ChipRow>
    </View>
  );

  return (
    <>
      {isZoneRequired && (
        <DefaultZoneField value={zoneInput} zones={existingRecords.zones} onChange={setZoneInput} />
      )}
      <FlashList
        data={visibleRows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === visibleRows.length - 1}>
            <PlannedRowItem row={item} columns={source.preview.columns} />
          </RowGroupItem>
        )}
        ListHeaderComponent={header}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <ActionBar>
        {countPlannedWrites(plan) > 0 ? (
          <PillButton
            label={changedRowCount > 0 ? t('imports.confirm', { count: changedRowCount }) : t('common.save')}
            isLoading={isOutdated}
            onPress={() => onConfirm(plan)}
          />
        ) : (
          <NoticeBanner tone="neutral" icon="info" message={t('imports.nothingToImport')} />
        )}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacingScale.sm, paddingTop: spacingScale.xs, paddingBottom: spacingScale.sm },
  content: { paddingHorizontal: spacingScale.page },
});
