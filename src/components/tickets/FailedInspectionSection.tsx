import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useInspection } from '@/src/hooks/useInspections';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { formatTimestamp } from '@/src/i18n/format';
import { radiusScale, spacingScale } from '@/src/theme/tokens';

import { FailurePhoto } from './FailurePhoto';
import { RecordLinkRow } from '../records/RecordLinkRow';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

type Props = { inspectionId: string };

/** The findings of the inspection that opened a ticket. Renders nothing once that inspection is deleted. */
export function FailedInspectionSection({ inspectionId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { data: inspection } = useInspection(property.id, inspectionId);

  if (!inspection) {
    return null;
  }
  const failedItems = inspection.checklist.filter((item) => !item.passed);
  return (
    <Section title={t('tickets.failedCheck')}>
      <RowGroup>
        <RecordLinkRow
          entity="inspection"
          record={inspection}
          title={inspection.title}
          detail={formatTimestamp(inspection.doneAt)}
        />
        {failedItems.map(({ label }, index) => (
          <ItemRow
            key={index}
            title={label}
            subtitle={t('tickets.failedItem')}
            leading={<IconTile icon="x" tone="critical" />}
          />
        ))}
        {inspection.note !== '' && (
          <ItemRow
            title={t('terms.field.note')}
            subtitle={inspection.note}
            leading={<IconTile icon="align-left" />}
          />
        )}
      </RowGroup>
      <FailurePhoto inspectionId={inspectionId} variant="original" style={styles.photo} />
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, marginTop: spacingScale.md, borderRadius: radiusScale.card },
});
