import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { KeyGroupAccessPayload } from '@/src/api/generated/types.gen';
import type { LockingPlan } from '@/src/database/repositories/locking-plan';
import type { LockingPlanRow } from '@/src/domain/locking-plan-rows';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { colorTokens, radiusScale, sizeScale, spacingScale } from '@/src/theme/tokens';

import { MatrixDoorRow } from './MatrixDoorRow';
import { MatrixHeader } from './MatrixHeader';
import { PinnedCell } from './PinnedCell';
import { useMatrixColumns } from './useMatrixColumns';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';

const BORDER_WIDTH = 1;

/** Without `onAccessChange` the matrix is read-only. */
type Props = { plan: LockingPlan; onAccessChange?: (access: KeyGroupAccessPayload) => void };

/** A vertical list inside a horizontal scroll view. The header is outside the list, so it scrolls sideways only. */
export function AccessMatrix({ plan, onAccessChange }: Props): ReactElement {
  const bottomInset = useBottomInset();
  const viewportWidth = useWindowDimensions().width - 2 * (spacingScale.page + BORDER_WIDTH);
  const { columns, contentWidth, handleScroll } = useMatrixColumns(plan.keyGroups, viewportWidth);

  function renderRow({ item: row }: { item: LockingPlanRow }): ReactElement {
    if (row.type === 'door') {
      return <MatrixDoorRow row={row} columns={columns} onAccessChange={onAccessChange} />;
    }
    return (
      <PinnedCell scrollOffset={columns.scrollOffset} width={viewportWidth}>
        <View style={styles.zoneRow}>
          <ColorDot colorHex={row.zone.colorHex} />
          <AppText role="heading" variant="label" color="secondary" numberOfLines={1} style={styles.zoneName}>
            {row.zone.name}
          </AppText>
        </View>
      </PinnedCell>
    );
  }

  return (
    <View style={[styles.card, onAccessChange && styles.editableCard]}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        testID="matrix-columns"
      >
        <View style={{ width: contentWidth }}>
          <MatrixHeader plan={plan} columns={columns} isEditing={onAccessChange !== undefined} />
          <FlashList
            data={plan.rows}
            keyExtractor={(row) => (row.type === 'door' ? row.door.id : row.zone.id)}
            getItemType={(row) => row.type}
            renderItem={renderRow}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: bottomInset + sizeScale.control + spacingScale.xl }}
            testID="matrix-rows"
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    marginTop: spacingScale.sm,
    marginHorizontal: spacingScale.page,
    borderTopLeftRadius: radiusScale.card,
    borderTopRightRadius: radiusScale.card,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.card,
  },
  editableCard: { borderColor: colorTokens.action },
  zoneRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: 14,
    paddingVertical: 7,
    backgroundColor: colorTokens.raised,
  },
  zoneName: { flex: 1 },
});
