import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizeScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';

type Props = {
  title: string;
  action?: ReactNode;
  /** Filters or segments that stay visible while the list below scrolls. */
  children?: ReactNode;
};

export function PageTitle({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.xs, paddingHorizontal: spacingScale.page, paddingBottom: spacingScale.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    minHeight: sizeScale.touchTarget,
  },
  title: { flex: 1 },
});
