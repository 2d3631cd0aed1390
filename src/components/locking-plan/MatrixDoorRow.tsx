import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasDoorAccess } from '@/server/src/rules/doors';
import type { KeyGroupAccessPayload } from '@/src/api/generated/types.gen';
import type { LockingPlanDoorRow } from '@/src/domain/locking-plan-rows';
import { getRecordPath } from '@/src/domain/routes';
import { useGrantedKeyGroupIds } from '@/src/hooks/useLockingPlan';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { AccessCell } from './AccessCell';
import { PinnedCell } from './PinnedCell';
import type { MatrixColumns } from './useMatrixColumns';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

type Props = {
  row: LockingPlanDoorRow;
  columns: MatrixColumns;
  onAccessChange?: (access: KeyGroupAccessPayload) => void;
};

export function MatrixDoorRow({ row, columns, onAccessChange }: Props): ReactElement {
  const { property } = useCurrentProperty();
  const grantedIds = useGrantedKeyGroupIds(row);
  const { door } = row;

  return (
    <View style={styles.row}>
      <PinnedCell scrollOffset={columns.scrollOffset} width={columns.pinnedWidth}>
        <Touchable
          onPress={() => router.navigate(getRecordPath(property.id, 'door', door.id))}
          style={styles.door}
        >
          <AppText variant="bodyStrong" numberOfLines={2}>
            {door.label}
          </AppText>
          {door.cylinderNo !== null && (
            <AppText variant="badge" color="tertiary" numberOfLines={1}>
              {door.cylinderNo}
            </AppText>
          )}
        </Touchable>
      </PinnedCell>
      {grantedIds &&
        columns.mountedColumns.map(({ keyGroup, left }) => (
          <AccessCell
            key={keyGroup.id}
            door={door}
            keyGroup={keyGroup}
            hasAccess={hasDoorAccess(door, keyGroup.id, grantedIds.includes(keyGroup.id))}
            left={left}
            onAccessChange={onAccessChange}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 48, borderBottomWidth: 1, borderColor: colorTokens.cardBorder },
  door: { flexGrow: 1, justifyContent: 'center', padding: spacingScale.xs, paddingLeft: 14 },
});
