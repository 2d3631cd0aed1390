import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radiusScale } from '@/src/theme/tokens';

type Props = { colorHex: string };

export function ColorDot({ colorHex }: Props): ReactElement {
  return <View style={[styles.dot, { backgroundColor: colorHex }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radiusScale.round },
});
