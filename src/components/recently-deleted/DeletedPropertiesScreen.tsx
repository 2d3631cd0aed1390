import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RETENTION_DAYS } from '@/server/src/rules/limits';
import { useDeletedProperties } from '@/src/hooks/useDeletedItems';

import { DeletedItemList } from './DeletedItemList';

export function DeletedPropertiesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletedProperties();
  return (
    <DeletedItemList
      query={query}
      introduction={t('history.deleted.propertiesIntroduction', { dayCount: RETENTION_DAYS })}
      canRestoreItem={() => true}
    />
  );
}
