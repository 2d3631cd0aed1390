import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { ExportSubject } from '@/src/application/exports';
import { useExport } from '@/src/hooks/useExport';
import { formatFileSize } from '@/src/i18n/format';

import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { NoticeBanner } from '../ui/NoticeBanner';
import { PillButton } from '../ui/PillButton';
import { RowGroup } from '../ui/RowGroup';

type Props = { subject: ExportSubject; onShared: () => void };

/** The server streams an export while generating it, so its total size is unknown. */
export function ExportStatus({ subject, onShared }: Props): ReactElement {
  const { t } = useTranslation();
  const { receivedBytes, errorMessage, retry } = useExport(subject, onShared);

  if (errorMessage !== null) {
    return (
      <>
        <NoticeBanner tone="critical" icon="alert-triangle" message={errorMessage} />
        <PillButton label={t('common.retry')} icon="refresh-cw" onPress={retry} />
      </>
    );
  }
  return (
    <RowGroup>
      <ItemRow
        title={t('reports.preparing')}
        subtitle={t('reports.received', { size: formatFileSize(receivedBytes) })}
        leading={<IconTile icon="download" tone="progress" />}
        trailing={<ActivityIndicator aria-label={t('reports.preparing')} />}
      />
    </RowGroup>
  );
}
