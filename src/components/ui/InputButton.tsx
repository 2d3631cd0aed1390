import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizeScale, spacingScale } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => void };

/** The button at the end of a `TextInputBox`. */
export function InputButton({ icon, label, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size="medium" color="tertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizeScale.touchTarget,
    height: sizeScale.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacingScale.sm,
    marginRight: -spacingScale.md,
  },
});
