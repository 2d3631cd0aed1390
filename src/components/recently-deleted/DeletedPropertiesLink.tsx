import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletedProperties } from '@/src/hooks/useDeletedItems';

import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';

/** Renders nothing when the user has no deleted property. */
export function DeletedPropertiesLink(): ReactElement | null {
  const { t } = useTranslation();
  const propertyCount = useDeletedProperties().data?.length ?? 0;
  if (propertyCount === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ItemRow
        title={t('history.deleted.title')}
        subtitle={t('history.deleted.propertyCount', { count: propertyCount })}
        leading={<IconTile icon="trash-2" />}
        onPress={() => router.navigate('/deleted-properties')}
      />
    </RowGroup>
  );
}
