import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shareStoredFile } from '@/src/application/sharing';
import type { NotSavedItem } from '@/src/database/repositories/not-saved-items';
import type { LocalFile } from '@/src/database/schema/local-files';
import { useAction } from '@/src/hooks/useAction';
import { useServices } from '@/src/hooks/useServices';
import { formatFileSize } from '@/src/i18n/format';
import { formatRecordName } from '@/src/i18n/format-record';
import { formatNotSavedItem } from '@/src/i18n/format-rejection';

import { ENTITY_ICONS } from '../records/entity-icons';
import { type MenuAction, MenuSheet } from '../ui/MenuSheet';

type Props = { item: NotSavedItem; onClose: () => void };

/** The system's share sheet takes one text or one file at a time. */
export function ShareItemSheet({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const name = formatRecordName(item.entity, item.snapshot);
  const shareText = useAction(() => services.sharing.shareText(formatNotSavedItem(item)));
  const shareFile = useAction(({ file, title }: { file: LocalFile; title: string }) =>
    shareStoredFile(services, file, title),
  );

  function buildFileAction(file: LocalFile, index: number): MenuAction {
    const isPhoto = file.entity === 'photo';
    const label = isPhoto ? t('sync.notSaved.photoNumber', { number: index + 1 }) : t('sync.notSaved.file');
    return {
      label,
      icon: ENTITY_ICONS[file.entity],
      description: formatFileSize(file.sizeBytes),
      onPress: () => shareFile.run({ file, title: isPhoto ? `${label} - ${name}` : name }),
    };
  }

  return (
    <MenuSheet
      title={t('sync.notSaved.shareTitle', { name })}
      actions={[
        { label: t('sync.notSaved.text'), icon: 'align-left', onPress: shareText.run },
        ...item.files.map(buildFileAction),
      ]}
      onClose={onClose}
    />
  );
}
