import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MeasureWithPhotos } from '@/src/database/repositories/measures';
import { getRecordPath } from '@/src/domain/routes';
import { joinDetails } from '@/src/i18n/format';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { MeasureBadges } from './MeasureBadges';
import { PhotoImage } from '../photos/PhotoImage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { measure: MeasureWithPhotos };

export function MeasureCard({ measure }: Props): ReactElement {
  const { t } = useTranslation();
  const [coverPhoto] = measure.photos;

  return (
    <SurfaceCard
      onPress={() => router.navigate(getRecordPath(measure.propertyId, 'measure', measure.id))}
      style={styles.card}
    >
      {coverPhoto ? (
        <PhotoImage photo={coverPhoto} style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.emptyCover]}>
          <Icon name="shield" color="tertiary" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {measure.title}
        </AppText>
        <AppText variant="caption" color="tertiary" numberOfLines={1}>
          {joinDetails(t(`terms.trade.${measure.trade}`), measure.floor, measure.room, measure.doorLabel)}
        </AppText>
        <View style={styles.footer}>
          <MeasureBadges measure={measure} />
          {measure.measureNumber !== null && (
            <AppText variant="caption" color="tertiary" style={styles.number}>
              {t('measures.number', { number: measure.measureNumber })}
            </AppText>
          )}
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: 10,
    padding: 10,
    paddingRight: spacingScale.lg,
  },
  cover: { width: 78, height: 78, borderRadius: radiusScale.tile },
  emptyCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colorTokens.raised },
  texts: { flex: 1, gap: 3 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.sm,
    marginTop: spacingScale.xs,
  },
  number: { flexShrink: 0 },
});
