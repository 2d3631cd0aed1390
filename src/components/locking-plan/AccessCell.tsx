import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { KeyGroupAccessPayload } from '@/src/api/generated/types.gen';
import type { KeyGroupRow } from '@/src/database/repositories/key-groups';
import { getForegroundToken } from '@/src/domain/colors';
import type { PlanDoor } from '@/src/domain/locking-plan-rows';
import { useFeedback } from '@/src/hooks/useFeedback';
import { playSelectionHaptic } from '@/src/services/haptics';
import { colorTokens, sizeScale, spacingScale } from '@/src/theme/tokens';

import { COLUMN_WIDTH } from './useMatrixColumns';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = {
  door: PlanDoor;
  keyGroup: KeyGroupRow;
  hasAccess: boolean;
  left: number;
  onAccessChange?: (access: KeyGroupAccessPayload) => void;
};

/** Memoized, so that scrolling by one column renders only the cells of that column. */
export const AccessCell = memo(function AccessCell({
  door,
  keyGroup,
  hasAccess,
  left,
  onAccessChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOwnKeyGroup = door.keyGroupId === keyGroup.id;
  const names = { keyGroup: keyGroup.name, door: door.label };

  function toggleAccess(): void {
    if (isOwnKeyGroup) {
      showToast(t('zones.lockingPlan.ownKeyGroup', names));
    } else {
      playSelectionHaptic();
      onAccessChange?.({ doorId: door.id, keyGroupId: keyGroup.id, granted: !hasAccess });
    }
  }

  const mark = hasAccess ? (
    <View style={[styles.mark, { backgroundColor: keyGroup.colorHex }]}>
      <Icon
        name={isOwnKeyGroup ? 'key' : 'check'}
        size="medium"
        color={getForegroundToken(keyGroup.colorHex)}
      />
    </View>
  ) : (
    <View style={[styles.mark, onAccessChange && styles.editableMark]} />
  );

  return onAccessChange ? (
    <Touchable
      role="checkbox"
      aria-label={t('zones.lockingPlan.opens', names)}
      aria-checked={hasAccess}
      onPress={toggleAccess}
      style={[styles.cell, { left }]}
    >
      {mark}
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={t(hasAccess ? 'zones.lockingPlan.opens' : 'zones.lockingPlan.doesNotOpen', names)}
      style={[styles.cell, { left }]}
    >
      {mark}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: sizeScale.chip,
    height: sizeScale.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacingScale.md,
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
  },
  editableMark: { borderColor: colorTokens.inputBorder },
});
