import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncQueue } from '@/src/hooks/useSyncQueue';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';
import { joinDetails } from '@/src/i18n/format';
import { formatRecordName } from '@/src/i18n/format-record';

import { QueueSection } from './QueueSection';
import { SyncSummaryCard } from './SyncSummaryCard';
import { UploadRow } from './UploadRow';
import { ENTITY_ICONS } from '../records/entity-icons';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';

type Props = { onClose: () => void };

export function SyncSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { changes = [], uploads = [] } = useSyncQueue().data ?? {};
  const changeCount = useSyncStatus((status) => status.pendingChangeCount);
  const uploadCount = useSyncStatus((status) => status.pendingUploadCount + status.failedUploadCount);
  const rejectedCount = useSyncStatus((status) => status.rejectedChangeCount);

  function openNotSaved(): void {
    onClose();
    router.navigate('/not-saved');
  }

  return (
    <Sheet onClose={onClose}>
      <SheetContent title={t('sync.title')}>
        <SyncSummaryCard />
        {rejectedCount > 0 && (
          <RowGroup>
            <ItemRow
              title={t('sync.notSaved.title')}
              subtitle={t('sync.changeCount', { count: rejectedCount })}
              leading={<IconTile icon="inbox" tone="critical" />}
              onPress={openNotSaved}
            />
          </RowGroup>
        )}
        <QueueSection title={t('sync.waitingChanges')} totalCount={changeCount}>
          {changes.map(({ entity, recordId, kind, record }) => (
            <ItemRow
              key={recordId}
              title={formatRecordName(entity, record)}
              subtitle={joinDetails(t(`terms.entity.${entity}`), t(`sync.changeKind.${kind}`))}
              leading={<IconTile icon={ENTITY_ICONS[entity]} />}
            />
          ))}
        </QueueSection>
        <QueueSection title={t('sync.upload.title')} totalCount={uploadCount}>
          {uploads.map((upload) => (
            <UploadRow key={upload.fileName} upload={upload} />
          ))}
        </QueueSection>
      </SheetContent>
    </Sheet>
  );
}
