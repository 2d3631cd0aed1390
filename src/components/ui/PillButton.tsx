import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import {
  type ColorToken,
  colorTokens,
  getTint,
  iconSizes,
  radiusScale,
  sizeScale,
  spacingScale,
} from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onBright',
  secondary: 'primary',
  destructive: 'critical',
  link: 'action',
} as const satisfies Record<string, ColorToken>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function PillButton({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  accessibilityLabel,
  style,
  ...touchableProps
}: Props): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator size={iconSizes.medium} color={colorTokens[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={isCompact ? 'medium' : 'large'} />}
      <AppText
        variant={isCompact || variant === 'link' ? 'bodyStrong' : 'rowTitle'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    minHeight: sizeScale.control,
    paddingHorizontal: 18,
    paddingVertical: spacingScale.xs,
    borderRadius: radiusScale.round,
  },
  compact: { minHeight: sizeScale.touchTarget, paddingHorizontal: spacingScale.lg },
  primary: { backgroundColor: colorTokens.action },
  secondary: {
    backgroundColor: colorTokens.glassFill,
    borderWidth: 1,
    borderColor: colorTokens.controlBorder,
  },
  destructive: { backgroundColor: getTint(colorTokens.critical) },
  link: { minHeight: sizeScale.touchTarget, minWidth: sizeScale.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
