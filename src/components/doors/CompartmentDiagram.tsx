import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { DoorDetails } from '@/src/database/repositories/door-details';
import type { ZoneRow } from '@/src/database/repositories/zones';
import { isReadableTextColor } from '@/src/domain/colors';
import { getRecordPath } from '@/src/domain/routes';
import { colorTokens, getTint, radiusScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = { door: DoorDetails };

type SideProps = { compartment: ZoneRow; style: StyleProp<ViewStyle> };

function CompartmentSide({ compartment, style }: SideProps): ReactElement {
  const { t } = useTranslation();
  const { id, propertyId, name, colorHex } = compartment;
  return (
    <Touchable
      aria-label={t('common.labelAndValue', { label: t('terms.zoneKind.fire_compartment'), value: name })}
      onPress={() => router.navigate(getRecordPath(propertyId, 'zone', id))}
      style={[styles.side, style, { backgroundColor: getTint(colorHex) }]}
    >
      <AppText
        variant="bodyStrong"
        isCentered
        numberOfLines={3}
        style={isReadableTextColor(colorHex) && { color: colorHex }}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

/** Shows the door, with its fire rating, between the two compartments that it separates. */
export function CompartmentDiagram({
  door: { compartmentA, compartmentB, fireRating },
}: Props): ReactElement {
  const { t } = useTranslation();
  const doorTile = (
    <View style={styles.door}>
      <Icon name="door" size="display" />
      {fireRating !== '' && (
        <AppText
          variant="bodyStrong"
          isCentered
          aria-label={t('common.labelAndValue', { label: t('terms.field.fireRating'), value: fireRating })}
        >
          {fireRating}
        </AppText>
      )}
    </View>
  );

  return compartmentA && compartmentB ? (
    <View style={styles.diagram}>
      <CompartmentSide compartment={compartmentA} style={styles.leftSide} />
      {doorTile}
      <CompartmentSide compartment={compartmentB} style={styles.rightSide} />
    </View>
  ) : (
    <View style={styles.diagram}>
      {doorTile}
      <View style={[styles.side, styles.rightSide]}>
        <AppText color="secondary" isCentered>
          {t('doors.noCompartments')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row' },
  side: {
    flex: 1,
    justifyContent: 'center',
    marginVertical: spacingScale.sm,
    padding: spacingScale.xs,
    backgroundColor: colorTokens.glassFill,
  },
  leftSide: { borderTopLeftRadius: radiusScale.tile, borderBottomLeftRadius: radiusScale.tile },
  rightSide: { borderTopRightRadius: radiusScale.tile, borderBottomRightRadius: radiusScale.tile },
  door: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    minWidth: 64,
    maxWidth: '32%',
    minHeight: 86,
    padding: spacingScale.sm,
    borderRadius: radiusScale.tile,
    backgroundColor: colorTokens.selected,
  },
});
