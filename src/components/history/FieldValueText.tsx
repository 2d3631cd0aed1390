import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WritableEntity } from '@/server/src/rules/enums';
import type { DisplayField, NamesById } from '@/src/domain/record-fields';
import { formatFieldValue } from '@/src/i18n/format-record';

import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';

type Props = {
  entity: WritableEntity;
  field: DisplayField;
  value: unknown;
  namesById: NamesById;
  isPrevious?: boolean;
};

export function FieldValueText({ entity, field, value, namesById, isPrevious }: Props): ReactElement {
  const { t } = useTranslation();
  const text = formatFieldValue(entity, field, value, namesById);
  return (
    <View style={styles.line}>
      {field === 'colorHex' && <ColorDot colorHex={text} />}
      <AppText
        variant="caption"
        color={isPrevious ? 'tertiary' : 'primary'}
        aria-label={isPrevious ? t('history.previousValue', { value: text }) : undefined}
        selectable
        style={[styles.text, isPrevious && styles.previous]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  previous: { textDecorationLine: 'line-through' },
});
