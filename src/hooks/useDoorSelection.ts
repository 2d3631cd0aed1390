import { useState } from 'react';

import { type DoorFilter, listDoorIds } from '@/src/database/repositories/doors';
import { playSelectionHaptic } from '@/src/services/haptics';

import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

export type DoorSelection = {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  /** Replaces the selection with every door that matches the filter, including those not loaded yet. */
  selectAll: () => void;
  toggleDoor: (doorId: string) => void;
  endSelection: () => void;
};

export function useDoorSelection(propertyId: string, filter: DoorFilter): DoorSelection {
  const { database } = useRuntime();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectAll = useAction(async () =>
    setSelectedIds(new Set(await listDoorIds(database, propertyId, filter))),
  );

  function toggleDoor(doorId: string): void {
    playSelectionHaptic();
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (ids.has(doorId)) {
        ids.delete(doorId);
      } else {
        ids.add(doorId);
      }
      return ids;
    });
  }

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    selectAll: selectAll.run,
    toggleDoor,
    endSelection: () => setSelectedIds(null),
  };
}
