import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useBackButton } from '@/src/hooks/useBackButton';
import { colorTokens } from '@/src/theme/tokens';

type Props = { onClose: () => void; children: ReactNode };

/** Covers the current screen without unmounting it. */
export function FullScreenOverlay({ onClose, children }: Props): ReactElement {
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <View role="dialog" aria-modal style={styles.overlay}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.media },
});
