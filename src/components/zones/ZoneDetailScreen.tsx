import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ZoneWithDoorCount } from '@/src/database/repositories/zones';
import { useCreateAction } from '@/src/hooks/useCreateAction';

import { ColoredRecordHeader } from './ColoredRecordHeader';
import { HistoryButton } from './HistoryButton';
import { DoorList } from '../doors/DoorList';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { EditAndDeleteButtons } from '../records/EditAndDeleteButtons';
import { EmptyStateView } from '../ui/EmptyStateView';

type Props = { zone: ZoneWithDoorCount };

export function ZoneDetailScreen({ zone }: Props): ReactElement {
  const { t } = useTranslation();
  const doorField = zone.kind === 'access' ? 'zoneId' : 'compartmentAId';
  const createAction = useCreateAction('door', t('doors.create'), { params: { [doorField]: zone.id } });

  return (
    <ScreenContainer>
      <PageHeader
        actions={
          <>
            <HistoryButton entity="zone" record={zone} />
            <EditAndDeleteButtons
              entity="zone"
              record={zone}
              name={zone.name}
              editLabel={t('zones.edit')}
              deleteLabel={t('zones.delete')}
              inUseMessage={zone.doorCount > 0 ? t('zones.inUse', { count: zone.doorCount }) : undefined}
            />
          </>
        }
      />
      <DoorList
        filter={{ zoneId: zone.id }}
        header={
          <ColoredRecordHeader entity="zone" record={zone} overline={t(`terms.zoneKind.${zone.kind}`)} />
        }
        emptyState={
          <EmptyStateView
            icon="door"
            title={t('doors.emptyTitle')}
            message={t(createAction ? 'zones.noDoorsMessage' : 'doors.emptyReadOnlyMessage')}
            action={createAction}
          />
        }
        createAction={createAction}
      />
    </ScreenContainer>
  );
}
