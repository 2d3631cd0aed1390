import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { KeyGroupWithDoorCount } from '@/src/database/repositories/key-groups';

import { DoorList } from '../doors/DoorList';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { EditAndDeleteButtons } from '../records/EditAndDeleteButtons';
import { EmptyStateView } from '../ui/EmptyStateView';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ColoredRecordHeader } from '../zones/ColoredRecordHeader';
import { HistoryButton } from '../zones/HistoryButton';

const FILTER_FIELDS = ['accessKeyGroupId', 'keyGroupId'] as const;

type Props = { keyGroup: KeyGroupWithDoorCount };

export function KeyGroupDetailScreen({ keyGroup }: Props): ReactElement {
  const { t } = useTranslation();
  const [filterField, setFilterField] = useState<(typeof FILTER_FIELDS)[number]>('accessKeyGroupId');
  const { doorCount } = keyGroup;

  return (
    <ScreenContainer>
      <PageHeader
        actions={
          <>
            <HistoryButton entity="keyGroup" record={keyGroup} />
            <EditAndDeleteButtons
              entity="keyGroup"
              record={keyGroup}
              name={keyGroup.name}
              editLabel={t('zones.keyGroups.edit')}
              deleteLabel={t('zones.keyGroups.delete')}
              inUseMessage={doorCount > 0 ? t('zones.keyGroups.inUse', { count: doorCount }) : undefined}
            />
          </>
        }
      />
      <DoorList
        filter={{ [filterField]: keyGroup.id }}
        header={
          <ColoredRecordHeader entity="keyGroup" record={keyGroup} overline={t('terms.entity.keyGroup')}>
            <SegmentedControl
              label={t('zones.segment.doors')}
              segments={FILTER_FIELDS.map((value) => ({
                value,
                label: t(`zones.keyGroups.doorFilter.${value}`),
              }))}
              value={filterField}
              onChange={setFilterField}
            />
          </ColoredRecordHeader>
        }
        emptyState={
          <EmptyStateView
            icon="door"
            title={t('doors.emptyTitle')}
            message={t(`zones.keyGroups.noDoorsMessage.${filterField}`)}
          />
        }
      />
    </ScreenContainer>
  );
}
