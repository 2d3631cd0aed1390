import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorToken, colorTokens, radiusScale, sizeScale } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fill?: ColorToken;
  isLarge?: boolean;
  isSelected?: boolean;
  testID?: string;
};

export function CircleButton({
  icon,
  label,
  color,
  fill = 'glassFill',
  isLarge,
  isSelected,
  ...touchableProps
}: Props): ReactElement {
  const size = isLarge ? sizeScale.control : sizeScale.touchTarget;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.button, { width: size, height: size, backgroundColor: colorTokens[fill] }]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radiusScale.round,
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
  },
});
