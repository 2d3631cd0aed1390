import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LockingPlan } from '@/src/database/repositories/locking-plan';
import { getRecordPath } from '@/src/domain/routes';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { PinnedCell } from './PinnedCell';
import { COLUMN_WIDTH, type MatrixColumns } from './useMatrixColumns';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { Touchable } from '../ui/Touchable';

/** The length of a key group's rotated name. */
const NAME_LENGTH = 84;
const MAX_NAME_SCALE = 1.2;

type Props = { plan: LockingPlan; columns: MatrixColumns; isEditing: boolean };

export function MatrixHeader({ plan, columns, isEditing }: Props): ReactElement {
  const { t } = useTranslation();
  const counts = [
    t('doors.count', { count: plan.doorCount }),
    t('zones.lockingPlan.keyGroupCount', { count: plan.keyGroups.length }),
  ];

  return (
    <View style={styles.header}>
      <PinnedCell scrollOffset={columns.scrollOffset} width={columns.pinnedWidth}>
        <View style={styles.corner}>
          <AppText
            variant="caption"
            color={isEditing ? 'action' : 'tertiary'}
            maxFontSizeMultiplier={MAX_NAME_SCALE}
          >
            {isEditing ? t('zones.lockingPlan.editHint') : counts.join('\n')}
          </AppText>
        </View>
      </PinnedCell>
      {columns.mountedColumns.map(({ keyGroup, left }) => (
        <Touchable
          key={keyGroup.id}
          aria-label={keyGroup.name}
          onPress={() => router.navigate(getRecordPath(keyGroup.propertyId, 'keyGroup', keyGroup.id))}
          style={[styles.column, { left }]}
        >
          <View style={styles.rotatedName}>
            <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_NAME_SCALE}>
              {keyGroup.name}
            </AppText>
          </View>
          <ColorDot colorHex={keyGroup.colorHex} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    minHeight: NAME_LENGTH + 30,
    borderBottomWidth: 1,
    borderColor: colorTokens.cardBorder,
  },
  corner: { flexGrow: 1, justifyContent: 'flex-end', paddingLeft: 14, paddingVertical: spacingScale.sm },
  column: {
    position: 'absolute',
    bottom: spacingScale.sm,
    alignItems: 'center',
    gap: 6,
    width: COLUMN_WIDTH,
  },
  // A square keeps its position when rotated. It overlaps the adjacent columns, so it takes no touches.
  rotatedName: {
    width: NAME_LENGTH,
    height: NAME_LENGTH,
    justifyContent: 'center',
    pointerEvents: 'none',
    transform: [{ rotate: '-90deg' }],
  },
});
