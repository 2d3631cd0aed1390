import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colorTokens, getTint, radiusScale, spacingScale } from '@/src/theme/tokens';

import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  /** The larger, lighter card at the top of a screen. */
  isSummary?: boolean;
  /** Tints the fill and the border. */
  accentColorHex?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function SurfaceCard({
  children,
  isSummary,
  accentColorHex,
  onPress,
  style,
  testID,
}: Props): ReactElement {
  const tintColorHex = accentColorHex ?? (isSummary ? colorTokens.neutral : null);
  const cardStyle = [
    styles.card,
    isSummary && styles.summary,
    tintColorHex !== null && { borderColor: getTint(tintColorHex, 0.28) },
    style,
  ];
  const content = (
    <>
      <LinearGradient
        colors={
          tintColorHex
            ? [getTint(tintColorHex, 0.12), getTint(tintColorHex, 0)]
            : [colorTokens.cardHighlight, colorTokens.card]
        }
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.fill}
      />
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacingScale.lg,
    borderRadius: radiusScale.card,
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.card,
  },
  summary: {
    padding: spacingScale.page,
    borderRadius: radiusScale.summary,
    backgroundColor: colorTokens.glassFill,
  },
  fill: { ...StyleSheet.absoluteFill, zIndex: -1 },
});
