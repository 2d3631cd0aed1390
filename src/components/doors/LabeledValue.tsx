import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizeScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const EMPTY_VALUE = '–';

type Props = { label: string; value?: string | null; colorHex?: string; onPress?: () => void };

export function LabeledValue({ label, value, colorHex, onPress }: Props): ReactElement {
  const content = (
    <>
      <AppText variant="caption" color="tertiary">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        {colorHex !== undefined && <ColorDot colorHex={colorHex} />}
        <AppText variant="rowTitle" color={value ? 'primary' : 'tertiary'} style={styles.value}>
          {value || EMPTY_VALUE}
        </AppText>
        {onPress && <Icon name="chevron-right" size="small" color="tertiary" />}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.container}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.container}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.xs, maxWidth: '100%', minHeight: sizeScale.touchTarget },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  value: { flexShrink: 1 },
});
