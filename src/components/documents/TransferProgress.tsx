import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { ProgressTrack } from '../ui/ProgressTrack';

/** `progress` runs from 0 to 1. */
type Props = { label: string; progress: number };

export function TransferProgress({ label, progress }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <ProgressTrack label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm },
});
