import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from './StatusBadge';

export function PendingBadge(): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge icon="upload-cloud" label={t('common.pending')} />;
}
