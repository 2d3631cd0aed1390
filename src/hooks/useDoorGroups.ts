import { useTranslation } from 'react-i18next';

import {
  DOOR_GROUP_TABLES,
  type DoorGroupSources,
  loadDoorGroupSources,
} from '@/src/database/repositories/door-groups';
import type { RowByEntity } from '@/src/database/schema/records';
import { listDoorsWithoutReminder } from '@/src/domain/reminder-form';

import { useDatabaseQuery } from './useDatabaseQuery';

export const ALL_DOORS_GROUP_ID = 'allDoors';

export type DoorGroup = { id: string; label: string; doorIds: string[]; zone?: RowByEntity['zone'] };

export type DoorGroups = {
  /** All doors, the doors with a fire rating, and each zone's doors. Empty groups are omitted. */
  groups: DoorGroup[];
  /** Returns the group's doors that have no reminder with `title` yet. */
  listNewDoorIds: (groupId: string, title: string) => string[];
};

export function useDoorGroups(propertyId: string): DoorGroups {
  const { t } = useTranslation();
  const query = useDatabaseQuery({
    key: ['doorGroupSources', propertyId],
    tables: DOOR_GROUP_TABLES,
    read: (executor) => loadDoorGroupSources(executor, propertyId),
  });
  const sources = query.data ?? { doors: [], zones: [], reminders: [] };

  function listDoorIds(isIncluded: (door: DoorGroupSources['doors'][number]) => boolean): string[] {
    return sources.doors.filter(isIncluded).map((door) => door.id);
  }

  const groups: DoorGroup[] = [
    { id: ALL_DOORS_GROUP_ID, label: t('reminders.form.allDoors'), doorIds: listDoorIds(() => true) },
    {
      id: 'fireDoors',
      label: t('reminders.form.fireDoors'),
      doorIds: listDoorIds((door) => door.fireRating !== ''),
    },
    ...sources.zones.map((zone) => ({
      id: zone.id,
      label: zone.name,
      zone,
      doorIds: listDoorIds(
        (door) =>
          door.zoneId === zone.id || door.compartmentAId === zone.id || door.compartmentBId === zone.id,
      ),
    })),
  ];

  return {
    groups: groups.filter((group) => group.doorIds.length > 0),
    listNewDoorIds(groupId, title) {
      const doorIds = groups.find((group) => group.id === groupId)?.doorIds ?? [];
      return listDoorsWithoutReminder(doorIds, title, sources.reminders);
    },
  };
}
