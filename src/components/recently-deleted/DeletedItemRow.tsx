import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DeletedItem } from '@/src/database/repositories/deleted-records';
import { getRecordName } from '@/src/domain/record-fields';
import { countRemainingDays } from '@/src/domain/retention';
import { useRestoreItem } from '@/src/hooks/useDeletedItems';
import { joinDetails } from '@/src/i18n/format';
import { radiusScale, sizeScale } from '@/src/theme/tokens';

import { PhotoImage } from '../photos/PhotoImage';
import { ENTITY_ICONS } from '../records/entity-icons';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';

const WARNING_DAY_COUNT = 3;

type Props = { item: DeletedItem; today: string; canRestore: boolean };

export function DeletedItemRow({ item, today, canRestore }: Props): ReactElement {
  const { t } = useTranslation();
  const restoreItem = useRestoreItem();
  const { entity, record, photo } = item;
  const name = getRecordName(record);
  const title = photo ? t('history.deleted.photoOf', { name }) : name;
  const dayCount = countRemainingDays(item.deletedAt, today);

  return (
    <ItemRow
      title={title}
      subtitle={
        <>
          {joinDetails(
            t(`terms.entity.${entity}`),
            'floor' in record && joinDetails(record.floor, record.room),
          )}
          {'\n'}
          <AppText variant="caption" color={dayCount <= WARNING_DAY_COUNT ? 'caution' : 'tertiary'}>
            {dayCount === 0
              ? t('history.deleted.lastDay')
              : t('history.deleted.daysLeft', { count: dayCount })}
          </AppText>
        </>
      }
      leading={
        photo ? <PhotoImage photo={photo} style={styles.photo} /> : <IconTile icon={ENTITY_ICONS[entity]} />
      }
      trailing={
        canRestore && (
          <CircleButton
            icon="rotate-ccw"
            color="action"
            label={t('history.restoreNamed', { name: title })}
            onPress={() => restoreItem.run(item)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: sizeScale.tile, height: sizeScale.tile, borderRadius: radiusScale.tile },
});
