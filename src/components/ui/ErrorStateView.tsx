import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from './EmptyStateView';

type Props = { onRetry: () => void };

export function ErrorStateView({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyStateView
      icon="alert-triangle"
      title={t('common.errorTitle')}
      message={t('common.errorMessage')}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
