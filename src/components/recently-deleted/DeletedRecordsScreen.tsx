import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RETENTION_DAYS } from '@/server/src/rules/limits';
import { canDeleteRecord } from '@/server/src/rules/permissions';
import { useDeletedItems } from '@/src/hooks/useDeletedItems';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRowLimit } from '@/src/hooks/useRowLimit';

import { DeletedItemList } from './DeletedItemList';

export function DeletedRecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const { limit, loadMore } = useRowLimit();
  const query = useDeletedItems(property.id, limit);
  return (
    <DeletedItemList
      query={query}
      introduction={t('history.deleted.recordsIntroduction', { dayCount: RETENTION_DAYS })}
      canRestoreItem={({ entity, record }) => canDeleteRecord(actor, entity, record)}
      onEndReached={loadMore}
    />
  );
}
