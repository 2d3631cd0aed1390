import { v5 as generateUuidV5 } from 'uuid';

import { COLOR_SWATCHES } from '@/server/src/rules/colors';
import { getKeyGroupAccessName, KEY_GROUP_ACCESS_NAMESPACE } from '@/server/src/rules/doors';

import { BLOCK_A_ID, getDemoId } from './demo-ids';
import { DEMO_DOORS, type DemoDoor } from './doors';
import type { DemoUsers } from './users';
import { createRecords } from '../api/records';

const KEY_GROUPS: { name: string; canOpenDoor(door: DemoDoor): boolean }[] = [
  { name: 'Master', canOpenDoor: () => true },
  { name: 'Tenants', canOpenDoor: ({ room }) => room.startsWith('Car park') },
  {
    name: 'Technical',
    canOpenDoor: ({ zone, room }) => zone === 'Building services' || /entrance|Landing|Deliveries/.test(room),
  },
  { name: 'Cleaning', canOpenDoor: ({ keyGroup, room }) => keyGroup === 'Tenants' && room !== 'Archive' },
  {
    name: 'Fire service',
    canOpenDoor: ({ zone, room }) => zone === 'Public' || /Landing|Car park|Plant room/.test(room),
  },
];

export async function seedKeyGroups({ owner }: DemoUsers): Promise<void> {
  const keyGroups = KEY_GROUPS.map(({ name }, index) => ({
    id: getDemoId('keyGroup', name),
    name,
    colorHex: COLOR_SWATCHES[index],
  }));
  await createRecords(owner, BLOCK_A_ID, 'keyGroup', keyGroups);
}

export async function seedKeyGroupAccess({ owner }: DemoUsers): Promise<void> {
  const grants = KEY_GROUPS.flatMap(({ name, canOpenDoor }) =>
    DEMO_DOORS.filter(canOpenDoor).map(({ label }) => {
      const keyGroupId = getDemoId('keyGroup', name);
      const doorId = getDemoId('door', label);
      const id = generateUuidV5(getKeyGroupAccessName(keyGroupId, doorId), KEY_GROUP_ACCESS_NAMESPACE);
      return { id, keyGroupId, doorId, granted: true };
    }),
  );
  await createRecords(owner, BLOCK_A_ID, 'keyGroupAccess', grants);
}
