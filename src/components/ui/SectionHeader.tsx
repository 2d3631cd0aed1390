import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/src/theme/tokens';

import { AppText } from './AppText';

type Props = { title: string; detail?: string | number };

export function SectionHeader({ title, detail }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="overline" color="tertiary" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="tertiary" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.sm,
    paddingHorizontal: spacingScale.xxs,
  },
  title: { flex: 1 },
  detail: { fontVariant: ['tabular-nums'] },
});
