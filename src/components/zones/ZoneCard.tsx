import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ZoneWithDoors } from '@/src/database/repositories/zones';
import { getRecordPath } from '@/src/domain/routes';
import { joinDetails } from '@/src/i18n/format';
import { radiusScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { BadgeRow } from '../ui/BadgeRow';
import { Icon } from '../ui/Icon';
import { PendingBadge } from '../ui/PendingBadge';
import { StatusBadge } from '../ui/StatusBadge';
import { SurfaceCard } from '../ui/SurfaceCard';

const PREVIEW_DOOR_COUNT = 3;

type Props = { zone: ZoneWithDoors };

export function ZoneCard({ zone }: Props): ReactElement {
  const { t } = useTranslation();
  const failedDoors = zone.doors.filter((door) => door.isCheckFailed);
  const otherDoors = zone.doors.filter((door) => !door.isCheckFailed);
  const previewDoors = [...failedDoors, ...otherDoors].slice(0, PREVIEW_DOOR_COUNT);
  const remainingCount = zone.doors.length - previewDoors.length;

  return (
    <SurfaceCard
      accentColorHex={zone.colorHex}
      onPress={() => router.navigate(getRecordPath(zone.propertyId, 'zone', zone.id))}
      style={styles.card}
    >
      <View style={styles.heading}>
        <View style={[styles.colorBar, { backgroundColor: zone.colorHex }]} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {zone.name}
          </AppText>
          <AppText variant="caption" color="tertiary">
            {joinDetails(
              t('doors.count', { count: zone.doors.length }),
              failedDoors.length > 0 && t('zones.failedCheckCount', { count: failedDoors.length }),
            )}
          </AppText>
        </View>
        {zone.isPending && <PendingBadge />}
        <Icon name="chevron-right" size="medium" color="tertiary" />
      </View>
      {previewDoors.length > 0 && (
        <BadgeRow>
          {previewDoors.map(({ id, label, isCheckFailed }) =>
            isCheckFailed ? (
              <StatusBadge key={id} label={label} tone="critical" icon="alert-triangle" />
            ) : (
              <StatusBadge key={id} label={label} />
            ),
          )}
          {remainingCount > 0 && <StatusBadge label={`+${remainingCount}`} />}
        </BadgeRow>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: spacingScale.md, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  colorBar: { alignSelf: 'stretch', width: spacingScale.sm, borderRadius: radiusScale.round },
  texts: { flex: 1, gap: spacingScale.xxs },
});
