import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DoorListItem } from '@/src/database/repositories/doors';
import { getRecordPath } from '@/src/domain/routes';
import type { DoorSelection } from '@/src/hooks/useDoorSelection';
import { joinDetails } from '@/src/i18n/format';
import { colorTokens } from '@/src/theme/tokens';

import { TargetRow } from './TargetRow';
import { Icon } from '../ui/Icon';
import { ColorTile } from '../zones/ColorTile';

/** Without `selection` the row cannot be selected. */
type Props = { door: DoorListItem; selection?: DoorSelection };

export function DoorRow({ door, selection }: Props): ReactElement {
  const toggleSelection = selection && (() => selection.toggleDoor(door.id));
  const rowProps = {
    target: door,
    title: joinDetails(door.label, door.room),
    subtitle: joinDetails(door.zone?.name, door.floor, door.fireRating),
    leading: <ColorTile icon="door" colorHex={door.zone?.colorHex ?? colorTokens.neutral} />,
    onLongPress: toggleSelection,
  };

  if (!selection?.selectedIds) {
    return (
      <TargetRow
        {...rowProps}
        onPress={() => router.navigate(getRecordPath(door.propertyId, 'door', door.id))}
      />
    );
  }
  const isSelected = selection.selectedIds.has(door.id);
  return (
    <TargetRow
      {...rowProps}
      trailing={
        isSelected ? <Icon name="check-square" color="action" /> : <Icon name="square" color="tertiary" />
      }
      isSelected={isSelected}
      onPress={toggleSelection}
    />
  );
}
