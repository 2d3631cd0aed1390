import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportColumn } from '@/src/api/generated/types.gen';
import type { ImportAction, PlannedRow } from '@/src/domain/imports/import-plan';
import { joinDetails } from '@/src/i18n/format';
import { spacingScale, type Tone } from '@/src/theme/tokens';

import { formatRowChanges, formatRowError } from './import-labels';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { StatusBadge } from '../ui/StatusBadge';

const APPEARANCE_BY_ACTION: Record<ImportAction, { icon: IconName; tone: Tone }> = {
  create: { icon: 'plus', tone: 'positive' },
  update: { icon: 'edit-2', tone: 'progress' },
  keep: { icon: 'check', tone: 'neutral' },
  skip: { icon: 'slash', tone: 'critical' },
};

type Props = { row: PlannedRow; columns: ImportColumn[] };

export function PlannedRowItem({ row, columns }: Props): ReactElement {
  const { t } = useTranslation();
  const errorMessages = new Set(row.errors.map((error) => formatRowError(error, columns)));

  return (
    <View accessible style={styles.row} testID="import-row">
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.label}>
          {row.label || '–'}
        </AppText>
        <StatusBadge label={t(`imports.action.${row.action}`)} {...APPEARANCE_BY_ACTION[row.action]} />
      </View>
      <AppText variant="caption" color="tertiary">
        {joinDetails(t('imports.row', { number: row.rowNumber }), ...formatRowChanges(row))}
      </AppText>
      {errorMessages.size > 0 && (
        <AppText variant="label" color={row.action === 'skip' ? 'critical' : 'caution'} numberOfLines={8}>
          {[...errorMessages].join('\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacingScale.xxs, paddingVertical: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  label: { flex: 1 },
});
