import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colorTokens, getTint, radiusScale, spacingScale, type Tone } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function StatusBadge({ label, tone = 'neutral', icon }: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colorTokens[tone]) }]}>
      {icon && <Icon name={icon} size="small" color={tone} />}
      <AppText variant="badge" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacingScale.xs,
    borderRadius: radiusScale.round,
  },
  label: { flexShrink: 1 },
});
