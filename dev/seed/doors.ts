import type { Door } from '@/src/api/generated/types.gen';

import { BLOCK_A_ID, getDemoId } from './demo-ids';
import type { DemoUsers } from './users';
import { createRecords } from '../api/records';

/** A door with `compartments` is a fire door. */
type RoomDoor = { room: string; compartments?: [string, string]; keyGroup?: string };
type FloorPlan = {
  floor: string;
  labelPrefix: string;
  firstCylinderNumber: number;
  zone: string;
  keyGroup: string;
  doors: RoomDoor[];
};
export type DemoDoor = RoomDoor & {
  label: string;
  floor: string;
  cylinderNo: string;
  zone: string;
  keyGroup: string;
};

function buildOfficeFloor(level: number, additionalDoors: RoomDoor[]): FloorPlan {
  const floor = `${level}. OG`;
  return {
    floor,
    labelPrefix: `T-${level}`,
    firstCylinderNumber: 1001 + level * 100,
    zone: 'Offices',
    keyGroup: 'Tenants',
    doors: [
      { room: 'Landing north', compartments: ['Stairwell north', `Offices ${floor}`] },
      { room: 'Landing south', compartments: ['Stairwell south', `Offices ${floor}`] },
      { room: 'Lift lobby', compartments: ['Stairwell north', `Offices ${floor}`] },
      { room: 'Kitchenette', compartments: ['Stairwell south', `Offices ${floor}`] },
      { room: 'Meeting room' },
      ...Array.from({ length: 7 }, (_, index) => ({ room: `Office ${level}0${index + 1}` })),
      ...additionalDoors,
    ],
  };
}

const FLOOR_PLANS: FloorPlan[] = [
  {
    floor: '1. UG',
    labelPrefix: 'T-U1',
    firstCylinderNumber: 1041,
    zone: 'Building services',
    keyGroup: 'Technical',
    doors: [
      { room: 'Car park north', compartments: ['Stairwell north', 'Car park'] },
      { room: 'Laundry', compartments: ['Stairwell south', 'Basement stores'], keyGroup: 'Cleaning' },
      { room: 'Car park south', compartments: ['Stairwell south', 'Car park'] },
      { room: 'Plant room', compartments: ['Stairwell north', 'Plant room'] },
      { room: 'Heating', compartments: ['Car park', 'Plant room'] },
      { room: 'Main switchboard', compartments: ['Basement stores', 'Plant room'] },
      { room: 'Waste room', compartments: ['Car park', 'Basement stores'], keyGroup: 'Cleaning' },
      { room: 'Lift motor room', compartments: ['Stairwell south', 'Plant room'] },
      { room: 'Store', compartments: ['Stairwell north', 'Basement stores'] },
    ],
  },
  {
    floor: 'EG',
    labelPrefix: 'T-0',
    firstCylinderNumber: 1001,
    zone: 'Public',
    keyGroup: 'Tenants',
    doors: [
      { room: 'Main entrance' },
      { room: 'Landing north', compartments: ['Stairwell north', 'Entrance hall'] },
      { room: 'Landing south', compartments: ['Stairwell south', 'Entrance hall'] },
      { room: 'Cafeteria', compartments: ['Entrance hall', 'Cafeteria'] },
      { room: 'Kitchen', compartments: ['Stairwell south', 'Cafeteria'] },
      { room: 'Car park ramp', compartments: ['Entrance hall', 'Car park'] },
      { room: 'Bicycle room', compartments: ['Stairwell north', 'Car park'] },
      ...['Reception', 'Post room', 'Cloakroom', 'Toilets', 'Deliveries', 'Exit north', 'Exit south'].map(
        (room) => ({ room }),
      ),
    ],
  },
  buildOfficeFloor(1, [
    { room: 'Server room', compartments: ['Offices 1. OG', 'Server room'], keyGroup: 'Technical' },
  ]),
  buildOfficeFloor(2, [{ room: 'Archive', compartments: ['Offices 2. OG', 'Archive'] }]),
  buildOfficeFloor(3, []),
];

export const DEMO_DOORS: DemoDoor[] = FLOOR_PLANS.flatMap(
  ({ doors, labelPrefix, firstCylinderNumber, ...floorFields }) =>
    doors.map((door, index) => ({
      ...floorFields,
      ...door,
      label: `${labelPrefix}.${String(index + 1).padStart(2, '0')}`,
      cylinderNo: `Z-${firstCylinderNumber + index}`,
    })),
);

function buildDoorFields({ zone, keyGroup, compartments, ...fields }: DemoDoor): Partial<Door> {
  const fireDoorFields = compartments && {
    compartmentAId: getDemoId('zone', compartments[0]),
    compartmentBId: getDemoId('zone', compartments[1]),
    fireRating: 'EI30',
    certificateId: getDemoId('document', zone === 'Offices' ? 'Timber door EI30' : 'Steel door EI30'),
  };
  return {
    ...fields,
    ...fireDoorFields,
    id: getDemoId('door', fields.label),
    zoneId: getDemoId('zone', zone),
    keyGroupId: getDemoId('keyGroup', keyGroup),
  };
}

export async function seedDoors({ owner }: DemoUsers): Promise<void> {
  await createRecords(owner, BLOCK_A_ID, 'door', DEMO_DOORS.map(buildDoorFields));
}
