import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colorTokens, getTint, radiusScale, sizeScale, spacingScale } from '@/src/theme/tokens';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const USED_OPACITY = 0.3;

type Props = { colorHex: string; usedByName?: string; isSelected: boolean; onPress: () => void };

export function ColorSwatch({ colorHex, usedByName, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isUsed = usedByName !== undefined;
  const isDimmed = isUsed && !isSelected;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isUsed ? t('zones.color.usedBy', { colorHex, name: usedByName }) : colorHex}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View
          style={[styles.swatch, { backgroundColor: isDimmed ? getTint(colorHex, USED_OPACITY) : colorHex }]}
        >
          {isSelected && <Icon name="check" size="medium" color="onBright" />}
          {isDimmed && <Icon name="minus" size="medium" color="secondary" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { flexBasis: '16%', flexGrow: 1, alignItems: 'center', paddingVertical: spacingScale.xxs },
  ring: {
    width: sizeScale.touchTarget,
    height: sizeScale.touchTarget,
    padding: spacingScale.xxs,
    borderRadius: radiusScale.round,
    borderWidth: 2,
    borderColor: colorTokens.transparent,
  },
  selectedRing: { borderColor: colorTokens.action },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radiusScale.round },
});
