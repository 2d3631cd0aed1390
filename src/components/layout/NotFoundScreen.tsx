import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from './navigate-back';
import { PageHeader } from './PageHeader';
import { ScreenContainer } from './ScreenContainer';
import { EmptyStateView } from '../ui/EmptyStateView';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer>
      <PageHeader />
      <EmptyStateView
        icon="slash"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
      />
    </ScreenContainer>
  );
}
