import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useImportAction } from '@/src/hooks/useImportAction';

import { EmptyStateView } from '../ui/EmptyStateView';

export function NoKeyGroupsView(): ReactElement {
  const { t } = useTranslation();
  const importAction = useImportAction('lockingPlan');
  const createAction = useCreateAction('keyGroup', t('zones.keyGroups.create'));
  return (
    <EmptyStateView
      icon="key"
      title={t('zones.keyGroups.emptyTitle')}
      message={t(createAction ? 'zones.keyGroups.emptyMessage' : 'zones.keyGroups.emptyReadOnlyMessage')}
      action={createAction}
      secondaryAction={importAction}
    />
  );
}
