import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/src/services/haptics';
import { colorTokens, getTint, radiusScale, sizeScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void; isSelected?: boolean; icon?: IconName; hasMenu?: boolean };

export function FilterChip({ label, onPress, isSelected = false, icon, hasMenu }: Props): ReactElement {
  const color = isSelected ? 'action' : 'secondary';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={handlePress} style={styles.touchArea}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="medium" color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size="medium" color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: sizeScale.touchTarget, justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizeScale.chip,
    paddingHorizontal: spacingScale.lg - spacingScale.xxs,
    borderRadius: radiusScale.round,
    borderWidth: 1,
    borderColor: colorTokens.controlBorder,
    backgroundColor: colorTokens.glassFill,
  },
  selected: { borderColor: getTint(colorTokens.action, 0.5), backgroundColor: getTint(colorTokens.action) },
  label: { flexShrink: 1 },
});
