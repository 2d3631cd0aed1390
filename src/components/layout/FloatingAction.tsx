import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '@/src/hooks/useBottomInset';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import type { IconName } from '../ui/Icon';
import { PillButton } from '../ui/PillButton';

type Props = { label: string; icon: IconName; onPress: () => void };

export function FloatingAction(props: Props): ReactElement {
  const bottomInset = useBottomInset();
  return <PillButton {...props} style={[styles.button, { bottom: bottomInset + spacingScale.md }]} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacingScale.page, boxShadow: `0 6px 24px ${colorTokens.scrim}` },
});
