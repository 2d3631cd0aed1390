import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentStorage, useKeepOfflineMark } from '@/src/hooks/useKeepOffline';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { formatFileSize } from '@/src/i18n/format';

import { TransferProgress } from './TransferProgress';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import { IconTile } from '../ui/IconTile';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';
import { SwitchRow } from '../ui/SwitchRow';

export function KeepPropertyOfflineButton(): ReactElement | null {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { isMarked, setIsMarked } = useKeepOfflineMark(property.id);
  const { data: storage } = useDocumentStorage(property.id);
  const [isOpen, setIsOpen] = useState(false);
  if (!storage || storage.totalCount === 0) {
    return null;
  }

  const { storedCount, totalCount, totalBytes } = storage;
  const isComplete = storedCount === totalCount;
  const icon = isMarked && isComplete ? 'check-circle' : 'download-cloud';
  const markedTone = isComplete ? 'positive' : 'progress';
  const tone = isMarked ? markedTone : 'neutral';
  return (
    <>
      <CircleButton
        icon={icon}
        color={tone}
        label={t('documents.offline.title')}
        isSelected={isMarked}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <SheetContent title={t('documents.offline.title')}>
            <AppText color="secondary">{t('documents.offline.explanation')}</AppText>
            <RowGroup>
              <SwitchRow
                title={t('documents.offline.keepAll')}
                subtitle={formatFileSize(totalBytes)}
                leading={<IconTile icon={icon} tone={tone} />}
                value={isMarked}
                onChange={setIsMarked}
              />
            </RowGroup>
            <TransferProgress
              label={t('documents.offline.stored', { storedCount, totalCount })}
              progress={storedCount / totalCount}
            />
          </SheetContent>
        </Sheet>
      )}
    </>
  );
}
