import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colorTokens } from '@/src/theme/tokens';

type Props = { children: ReactNode; testID?: string };

function Backdrop(): ReactElement {
  const id = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={`${id}base`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colorTokens.pageTop} />
          <Stop offset="0.6" stopColor={colorTokens.page} />
        </LinearGradient>
        <RadialGradient id={`${id}green`} cx="380" cy="0" r="290" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={colorTokens.positive} stopOpacity={0.18} />
          <Stop offset="1" stopColor={colorTokens.positive} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}gold`} cx="-30" cy="390" r="230" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={colorTokens.action} stopOpacity={0.09} />
          <Stop offset="1" stopColor={colorTokens.action} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="390" height="844" fill={`url(#${id}base)`} />
      <Rect width="390" height="844" fill={`url(#${id}green)`} />
      <Rect width="390" height="844" fill={`url(#${id}gold)`} />
    </Svg>
  );
}

/** The root of every screen. */
export function ScreenContainer({ children, testID }: Props): ReactElement {
  return (
    <View style={styles.screen} testID={testID}>
      <Backdrop />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorTokens.page },
});
