import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserProperty } from '@/src/database/repositories/properties';
import { getPropertyPath } from '@/src/domain/routes';
import { spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { BadgeRow } from '../ui/BadgeRow';
import { PendingBadge } from '../ui/PendingBadge';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { property: UserProperty };

export function PropertyCard({ property }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SurfaceCard onPress={() => router.navigate(getPropertyPath(property.id))} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="overline" color="tertiary">
          {t(`terms.role.${property.role}`)}
        </AppText>
        <AppText variant="subheading" numberOfLines={2}>
          {property.name}
        </AppText>
        {property.addressLine !== '' && (
          <AppText variant="caption" color="tertiary" numberOfLines={2}>
            {property.addressLine}
          </AppText>
        )}
      </View>
      {property.isPending && (
        <BadgeRow>
          <PendingBadge />
        </BadgeRow>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md, marginBottom: spacingScale.md },
  texts: { gap: spacingScale.xs },
});
