import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ComponentRow } from '@/src/database/repositories/components';
import { formatCalendarDate, joinDetails } from '@/src/i18n/format';
import { spacingScale } from '@/src/theme/tokens';

import { LabeledValue } from '../doors/LabeledValue';
import { TargetBadges } from '../doors/TargetBadges';
import { TargetDetailBody } from '../doors/TargetDetailBody';
import { ConflictNotice } from '../history/ConflictNotice';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { EditAndDeleteButtons } from '../records/EditAndDeleteButtons';
import { RecordHeading } from '../records/RecordHeading';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { component: ComponentRow };

export function ComponentDetailScreen({ component }: Props): ReactElement {
  const { t } = useTranslation();
  const { installedOn } = component;

  return (
    <ScreenContainer>
      <PageHeader
        actions={
          <EditAndDeleteButtons
            entity="component"
            record={component}
            name={component.name}
            editLabel={t('doors.components.edit')}
            deleteLabel={t('doors.components.delete')}
          />
        }
      />
      <TargetDetailBody entity="component" record={component}>
        <RecordHeading
          overline={joinDetails(t('terms.entity.component'), component.kind)}
          title={component.name}
          description={component.location}
          badges={<TargetBadges target={component} />}
        />
        <ConflictNotice entity="component" record={component} />
        <SurfaceCard isSummary style={styles.facts}>
          <LabeledValue label={t('terms.field.manufacturer')} value={component.manufacturer} />
          <LabeledValue
            label={t('terms.field.installedOn')}
            value={installedOn && formatCalendarDate(installedOn)}
          />
        </SurfaceCard>
      </TargetDetailBody>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacingScale.md,
    padding: spacingScale.lg,
  },
});
