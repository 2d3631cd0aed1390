import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colorTokens, getTint, radiusScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = { icon: IconName; label: string; isPrimary?: boolean; onPress: () => void };

export function FileSourceButton({ icon, label, isPrimary, onPress }: Props): ReactElement {
  const color = isPrimary ? 'action' : 'secondary';
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, isPrimary && styles.primary]}>
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacingScale.lg,
    borderRadius: radiusScale.input,
    backgroundColor: colorTokens.raised,
  },
  primary: { backgroundColor: getTint(colorTokens.action) },
});
