import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colorTokens, getTint, radiusScale, sizeScale, type Tone } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = 'neutral' }: Props): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(colorTokens[tone]) }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizeScale.tile,
    height: sizeScale.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radiusScale.tile,
  },
});
