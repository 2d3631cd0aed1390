import { COLOR_SWATCHES } from '@/server/src/rules/colors';
import type { Zone } from '@/src/api/generated/types.gen';

import { BLOCK_A_ID, getDemoId } from './demo-ids';
import type { DemoUsers } from './users';
import { createRecords } from '../api/records';

const ACCESS_ZONE_NAMES = ['Public', 'Offices', 'Building services'];
const COMPARTMENT_NAMES = [
  'Stairwell north',
  'Plant room',
  'Stairwell south',
  'Car park',
  'Basement stores',
  'Entrance hall',
  'Cafeteria',
  'Offices 1. OG',
  'Offices 2. OG',
  'Offices 3. OG',
  'Server room',
  'Archive',
];

export async function seedZones({ owner }: DemoUsers): Promise<void> {
  const zones = [...ACCESS_ZONE_NAMES, ...COMPARTMENT_NAMES].map((name, index): Partial<Zone> => ({
    id: getDemoId('zone', name),
    name,
    kind: ACCESS_ZONE_NAMES.includes(name) ? 'access' : 'fire_compartment',
    colorHex: COLOR_SWATCHES[index],
  }));
  await createRecords(owner, BLOCK_A_ID, 'zone', zones);
}
