import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { KeyGroupRow } from '@/src/database/repositories/key-groups';
import { getRecordPath } from '@/src/domain/routes';
import { useDoorCount } from '@/src/hooks/useDoors';

import { ItemRow } from '../ui/ItemRow';
import { PendingBadge } from '../ui/PendingBadge';
import { ColorTile } from '../zones/ColorTile';

type Props = { keyGroup: KeyGroupRow };

export function KeyGroupListItem({ keyGroup }: Props): ReactElement {
  const { t } = useTranslation();
  // Counting per mounted row avoids reading the whole locking plan.
  const { data: count } = useDoorCount(keyGroup.propertyId, { accessKeyGroupId: keyGroup.id });

  return (
    <ItemRow
      title={keyGroup.name}
      subtitle={count !== undefined && t('zones.keyGroups.opensDoors', { count })}
      leading={<ColorTile icon="key" colorHex={keyGroup.colorHex} />}
      badges={keyGroup.isPending && <PendingBadge />}
      onPress={() => router.navigate(getRecordPath(keyGroup.propertyId, 'keyGroup', keyGroup.id))}
    />
  );
}
