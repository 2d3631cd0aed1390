import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotSavedItem } from '@/src/database/repositories/not-saved-items';
import { getRecordName, listDisplayFields } from '@/src/domain/record-fields';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { listItemPhotos } from './item-photos';
import { FieldValueText } from '../history/FieldValueText';
import { PhotoImage } from '../photos/PhotoImage';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

type Props = { item: NotSavedItem; onOpenPhoto: (index: number) => void };

/** The fields and photos of a rejected change. The card's title shows the name. */
export function NotSavedContent({ item, onOpenPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const { entity, values, namesById } = item;
  const fields = listDisplayFields(entity, values).filter((field) => values[field] !== getRecordName(values));
  const photos = listItemPhotos(item);

  return (
    <>
      {fields.length > 0 && (
        <View style={styles.fields}>
          {fields.map((field) => (
            <View key={field} style={styles.field}>
              <AppText variant="caption" color="tertiary" style={styles.label}>
                {t(`terms.field.${field}`)}
              </AppText>
              <View style={styles.value}>
                <FieldValueText entity={entity} field={field} value={values[field]} namesById={namesById} />
              </View>
            </View>
          ))}
        </View>
      )}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.file.fileName}
              aria-label={t('photos.open', { number: index + 1 })}
              onPress={() => onOpenPhoto(index)}
            >
              <PhotoImage photo={photo} style={styles.photo} />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacingScale.xs },
  field: { flexDirection: 'row', gap: spacingScale.sm },
  label: { flex: 2 },
  value: { flex: 3 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  photo: { width: 64, height: 64, borderRadius: radiusScale.tile, backgroundColor: colorTokens.raised },
});
