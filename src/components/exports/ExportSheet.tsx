import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportSubject } from '@/src/application/exports';
import { useUnsyncedCount } from '@/src/hooks/useExport';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';

import { ExportStatus } from './ExportStatus';
import { AppText } from '../ui/AppText';
import { NoticeBanner } from '../ui/NoticeBanner';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';

type Props = { subject: ExportSubject; onClose: () => void };

/** Starts the export once the property has synced, or when the user accepts that changes will be missing. */
export function ExportSheet({ subject, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const unsyncedCount = useUnsyncedCount(property.id);
  const [isStarted, setIsStarted] = useState(false);
  if (unsyncedCount === 0 && !isStarted) {
    setIsStarted(true);
  }

  return (
    <Sheet onClose={onClose}>
      <SheetContent title={t(`reports.name.${subject.kind}`)}>
        {!isOnline && !isStarted && <AppText color="secondary">{t('reports.offline')}</AppText>}
        {isStarted && <ExportStatus subject={subject} onShared={onClose} />}
        {!isStarted && unsyncedCount !== undefined && (
          <>
            <NoticeBanner
              tone="caution"
              icon="upload-cloud"
              message={`${t('reports.unsynced', { count: unsyncedCount })} ${t('reports.startsAfterSync')}`}
            />
            <PillButton label={t('reports.createAnyway')} onPress={() => setIsStarted(true)} />
          </>
        )}
        <PillButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </SheetContent>
    </Sheet>
  );
}
