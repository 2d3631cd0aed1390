import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';

/** `progress` runs from 0 to 1. */
type Props = { label: string; progress: number };

export function TransferProgress({ label, progress }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <View>
        <ProgressBar
          aria-label={label}
          progress={progress}
          color={progress < 1 ? colorTokens.progress : colorTokens.positive}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm },
  bar: { borderRadius: radiusScale.round },
});
