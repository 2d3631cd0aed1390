import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoorDetails } from '@/src/database/repositories/door-details';
import { joinDetails } from '@/src/i18n/format';

import { DoorSummaryCard } from './DoorSummaryCard';
import { TargetBadges } from './TargetBadges';
import { TargetDetailBody } from './TargetDetailBody';
import { ExportButton } from '../exports/ExportButton';
import { ConflictNotice } from '../history/ConflictNotice';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { EditAndDeleteButtons } from '../records/EditAndDeleteButtons';
import { RecordHeading } from '../records/RecordHeading';

type Props = { door: DoorDetails };

export function DoorDetailScreen({ door }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ScreenContainer>
      <PageHeader
        actions={
          <>
            <ExportButton subject={{ kind: 'door', door }} />
            <EditAndDeleteButtons
              entity="door"
              record={door}
              name={door.label}
              editLabel={t('doors.edit')}
              deleteLabel={t('doors.delete')}
            />
          </>
        }
      />
      <TargetDetailBody entity="door" record={door}>
        <RecordHeading
          overline={joinDetails(door.zone?.name, door.floor)}
          colorHex={door.zone?.colorHex}
          title={t('doors.title', { label: door.label })}
          description={door.room}
          badges={<TargetBadges target={door} />}
        />
        <ConflictNotice entity="door" record={door} />
        <DoorSummaryCard door={door} />
      </TargetDetailBody>
    </ScreenContainer>
  );
}
