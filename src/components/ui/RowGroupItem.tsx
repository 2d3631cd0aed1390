import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list. Adjacent rows look like a `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children }: Props): ReactElement {
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider bold />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: spacingScale.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radiusScale.card, borderTopRightRadius: radiusScale.card },
  last: {
    marginBottom: spacingScale.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radiusScale.card,
    borderBottomRightRadius: radiusScale.card,
  },
});
