import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colorTokens, getTint, radiusScale } from '@/src/theme/tokens';

type Props = {
  /** From 0 to 1. */
  progress: number;
  label: string;
};

export function ProgressTrack({ progress, label }: Props): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radiusScale.round, backgroundColor: getTint(colorTokens.progress, 0.2) },
  fill: { flex: 1, borderRadius: radiusScale.round, backgroundColor: colorTokens.progress },
});
