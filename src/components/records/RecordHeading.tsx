import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';

type Props = { overline: string; colorHex?: string; title: string; description?: string };

/** The first block of a record's screen. */
export function RecordHeading({ overline, colorHex, title, description }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.overlineRow}>
        {colorHex !== undefined && <ColorDot colorHex={colorHex} />}
        <AppText variant="overline" color="tertiary" style={styles.overline}>
          {overline}
        </AppText>
      </View>
      <AppText role="heading" variant="recordTitle" selectable>
        {title}
      </AppText>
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
});
