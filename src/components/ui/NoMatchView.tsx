import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from './EmptyStateView';

type Props = { onClearFilters: () => void };

export function NoMatchView({ onClearFilters }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyStateView
      icon="filter"
      title={t('common.noMatchTitle')}
      message={t('common.noMatchMessage')}
      action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: onClearFilters }}
    />
  );
}
