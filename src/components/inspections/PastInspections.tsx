import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InspectionDetails, InspectionFilter } from '@/src/database/repositories/inspections';
import { getRecordPath } from '@/src/domain/routes';
import { useInspections } from '@/src/hooks/useInspections';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { formatCalendarDate, joinDetails } from '@/src/i18n/format';
import { formatChecklistResult } from '@/src/i18n/reminder-text';
import { radiusScale, sizeScale } from '@/src/theme/tokens';

import { PhotoImage } from '../photos/PhotoImage';
import { APPEARANCE_BY_RESULT } from '../reminders/status-appearance';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { PillButton } from '../ui/PillButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

type Props = { filter: InspectionFilter };

export function PastInspections({ filter }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const getMemberName = useMemberNames(property.id);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The extra row shows whether earlier inspections exist.
  const { data: rows } = useInspections(property.id, filter, rowCount + 1);
  if (!rows) {
    return null;
  }

  function renderRow(inspection: InspectionDetails): ReactElement {
    const [photo] = inspection.photos;
    return (
      <ItemRow
        key={inspection.id}
        title={t(`reminders.inspection.resultOn.${inspection.result}`, {
          date: formatCalendarDate(inspection.doneAt),
        })}
        subtitle={joinDetails(
          getMemberName(inspection.doneBy),
          formatChecklistResult(inspection.checklist),
          inspection.isPending && t('common.pending'),
        )}
        leading={<IconTile {...APPEARANCE_BY_RESULT[inspection.result]} />}
        trailing={photo && <PhotoImage photo={photo} style={styles.thumbnail} />}
        onPress={() => router.navigate(getRecordPath(property.id, 'inspection', inspection.id))}
      />
    );
  }

  return (
    <Section title={t('reminders.inspection.history')}>
      <RowGroup>
        {rows.slice(0, rowCount).map(renderRow)}
        {rows.length === 0 && (
          <ItemRow
            title={t('reminders.inspection.noHistory')}
            titleColor="tertiary"
            leading={<IconTile icon="check-square" />}
          />
        )}
      </RowGroup>
      {rows.length > rowCount && (
        <PillButton
          label={t('reminders.inspection.showEarlier')}
          variant="link"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizeScale.tile, height: sizeScale.tile, borderRadius: radiusScale.tile },
});
