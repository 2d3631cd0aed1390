import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radiusScale, sizeScale } from '@/src/theme/tokens';

import { Icon, type IconName } from '../ui/Icon';

type Props = { icon: IconName; colorHex: string };

/** An icon on the color of a zone or a key group. */
export function ColorTile({ icon, colorHex }: Props): ReactElement {
  return (
    <View
      style={[styles.tile, { backgroundColor: getTint(colorHex, 0.2), borderColor: getTint(colorHex, 0.6) }]}
    >
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizeScale.tile,
    aspectRatio: 1,
    borderRadius: radiusScale.tile,
    borderWidth: 1,
  },
});
