import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colorTokens, radiusScale, sizeScale, spacingScale } from '@/src/theme/tokens';

import { SurfaceCard } from './SurfaceCard';

const CARD_OPACITIES = [1, 0.7, 0.45, 0.2];

export function SkeletonList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.list} testID="skeleton">
      {CARD_OPACITIES.map((opacity) => (
        <SurfaceCard key={opacity} style={[styles.card, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    overflow: 'hidden',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.page,
    paddingTop: spacingScale.md,
  },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.lg },
  tile: {
    width: sizeScale.control,
    height: sizeScale.control,
    borderRadius: radiusScale.tile,
    backgroundColor: colorTokens.raised,
  },
  lines: { flex: 1, gap: spacingScale.md },
  line: { width: '80%', height: 12, borderRadius: radiusScale.round, backgroundColor: colorTokens.raised },
  shortLine: { width: '45%' },
});
