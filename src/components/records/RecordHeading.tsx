import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';

type Props = { overline: string; colorHex?: string; title: string; description?: string; badges?: ReactNode };

/** The first block of a record's screen. */
export function RecordHeading({ overline, colorHex, title, description, badges }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.overlineRow}>
        {colorHex !== undefined && <ColorDot colorHex={colorHex} />}
        <AppText variant="overline" color="tertiary" style={styles.overline}>
          {overline}
        </AppText>
      </View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="recordTitle" selectable style={styles.title}>
          {title}
        </AppText>
        {badges}
      </View>
      {Boolean(description) && (
        <AppText color="secondary" selectable>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacingScale.xs },
  overlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  overline: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.xs,
  },
  title: { flexShrink: 1 },
});
