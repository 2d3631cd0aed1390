import dayjs from 'dayjs';

import type { Measure } from '@/src/api/generated/types.gen';

import { BLOCK_A_ID, getDemoId, RESIDENCE_ID, SCHOOL_ID } from './demo-ids';
import { renderIllustration } from './illustrations';
import {
  CABLE_SEAL,
  DAMPER,
  DETECTOR,
  DOOR_CLOSER,
  EXIT_SIGN,
  EXTINGUISHER,
  FIRE_DOOR,
  OPENING,
  PIPE_COLLAR,
  type MeasureTemplate,
} from './measure-templates';
import { getRelativeTimestamp } from './relative-dates';
import type { DemoUsers } from './users';
import { createPhoto } from '../api/files';
import { createRecord, type ServerRecord } from '../api/records';

type DemoMeasure = MeasureTemplate & Pick<Measure, 'title' | 'floor' | 'room'>;

const DAYS_BETWEEN_MEASURES = 2;

/** Oldest first. */
const BLOCK_A_MEASURES: DemoMeasure[] = [
  { ...CABLE_SEAL, title: 'Smoke vent cable seal', floor: 'DG', room: 'Stairwell north' },
  { ...PIPE_COLLAR, title: 'Roof drain collars', floor: 'DG', room: 'Roof access' },
  { ...CABLE_SEAL, title: 'Floor distributor seal', floor: '3. OG', room: 'Lift lobby' },
  { ...DETECTOR, title: 'Detector moved for partition', floor: '3. OG', room: 'Office 304' },
  { ...OPENING, title: 'Close old cable opening', floor: '3. OG', room: 'Meeting room' },
  {
    ...FIRE_DOOR,
    title: 'Archive door replaced',
    floor: '2. OG',
    room: 'Archive',
    doorId: getDemoId('door', 'T-2.13'),
  },
  { ...PIPE_COLLAR, title: 'Kitchenette drain collar', floor: '2. OG', room: 'Kitchenette' },
  { ...EXIT_SIGN, title: 'Exit sign converted to LED', floor: '2. OG', room: 'Landing south' },
  { ...DETECTOR, title: 'Additional archive detector', floor: '2. OG', room: 'Archive' },
  {
    ...DAMPER,
    title: 'Cooling duct damper',
    floor: '1. OG',
    room: 'Server room',
    componentId: getDemoId('component', 'FD-4'),
  },
  { ...EXTINGUISHER, title: 'CO₂ extinguisher mounted', floor: '1. OG', room: 'Server room' },
  {
    ...FIRE_DOOR,
    title: 'Landing door replaced',
    floor: '1. OG',
    room: 'Landing north',
    doorId: getDemoId('door', 'T-1.01'),
  },
  { ...CABLE_SEAL, title: 'Data cable seal', floor: '1. OG', room: 'Server room', status: 'in_progress' },
  { ...EXIT_SIGN, title: 'Exit sign above side door', floor: 'EG', room: 'Exit north' },
  {
    ...DAMPER,
    title: 'Kitchen supply air damper',
    floor: 'EG',
    room: 'Kitchen',
    componentId: getDemoId('component', 'FD-3'),
  },
  { ...EXTINGUISHER, title: 'Grease fire extinguisher', floor: 'EG', room: 'Kitchen' },
  {
    ...FIRE_DOOR,
    title: 'Stairwell door EI30',
    floor: 'EG',
    room: 'Landing north',
    doorId: getDemoId('door', 'T-0.02'),
  },
  { ...CABLE_SEAL, title: 'Alarm panel cable seal', floor: 'EG', room: 'Main entrance' },
  { ...OPENING, title: 'Unsealed fibre entry', floor: 'EG', room: 'Post room', status: 'defective' },
  { ...DETECTOR, title: 'Waste room detector', floor: '1. UG', room: 'Waste room' },
  { ...CABLE_SEAL, title: 'Charging station feed seal', floor: '1. UG', room: 'Car park' },
  { ...EXTINGUISHER, title: 'Foam extinguisher mounted', floor: '1. UG', room: 'Plant room' },
  {
    ...DOOR_CLOSER,
    title: 'Closing force adjusted',
    floor: '1. UG',
    room: 'Laundry',
    doorId: getDemoId('door', 'T-U1.02'),
  },
  { ...EXIT_SIGN, title: 'Escape route signs', floor: '1. UG', room: 'Car park' },
  { ...OPENING, title: 'Seal wall joint', floor: '1. UG', room: 'Store', illustrations: [] },
  { ...OPENING, title: 'Heating riser opening', floor: '1. UG', room: 'Heating', trade: 'fire' },
  {
    ...DAMPER,
    title: 'Fire damper in supply duct',
    floor: '1. UG',
    room: 'Car park',
    componentId: getDemoId('component', 'FD-2'),
    certificateId: getDemoId('document', 'Fire damper FD-2'),
  },
  {
    ...FIRE_DOOR,
    title: 'Door closer replacement',
    floor: '1. UG',
    room: 'Corridor',
    status: 'defective',
    description: 'The closer arm is bent, so the door stops before the latch.',
    doorId: getDemoId('door', 'T-U1.04'),
  },
  {
    ...PIPE_COLLAR,
    title: 'Pipe collars, waste stack',
    floor: '1. UG',
    room: 'Laundry',
    status: 'in_progress',
  },
];

const SCHOOL_MEASURES: DemoMeasure[] = [
  { ...EXIT_SIGN, title: 'Gym exit signs', floor: 'EG', room: 'Gym' },
  { ...DETECTOR, title: 'Workshop detector', floor: 'UG', room: 'Workshop' },
];

const RESIDENCE_MEASURES: DemoMeasure[] = [
  { ...DAMPER, title: 'Garage exhaust damper', floor: 'Sous-sol', room: 'Garage' },
  { ...EXTINGUISHER, title: 'Entrance extinguisher', floor: 'Rez', room: 'Entrance' },
];

export async function createDemoMeasure(
  users: DemoUsers,
  propertyId: string,
  { author, illustrations, ...fields }: DemoMeasure,
  ageInDays: number,
): Promise<ServerRecord> {
  const recordedAt = getRelativeTimestamp(-ageInDays);
  const measure = await createRecord(users[author], propertyId, 'measure', {
    id: getDemoId('measure', fields.title),
    recordedAt,
    ...fields,
  });
  for (const [index, illustration] of illustrations.entries()) {
    const capturedAt = dayjs(recordedAt).add(index, 'minute').toISOString();
    const jpeg = await renderIllustration(illustration, ageInDays + index);
    await createPhoto(
      users[author],
      propertyId,
      { parentType: 'measure', parentId: measure.id, capturedAt },
      jpeg,
    );
  }
  return measure;
}

async function seedPropertyMeasures(
  users: DemoUsers,
  propertyId: string,
  measures: DemoMeasure[],
): Promise<void> {
  for (const [index, measure] of measures.entries()) {
    await createDemoMeasure(users, propertyId, measure, (measures.length - index) * DAYS_BETWEEN_MEASURES);
  }
}

export async function seedMeasures(users: DemoUsers): Promise<void> {
  await Promise.all([
    seedPropertyMeasures(users, BLOCK_A_ID, BLOCK_A_MEASURES),
    seedPropertyMeasures(users, SCHOOL_ID, SCHOOL_MEASURES),
    seedPropertyMeasures(users, RESIDENCE_ID, RESIDENCE_MEASURES),
  ]);
}
