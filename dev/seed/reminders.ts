import type { Reminder, ReminderPayload } from '@/src/api/generated/types.gen';

import { BLOCK_A_ID, getDemoId, RESIDENCE_ID, SCHOOL_ID } from './demo-ids';
import { DEMO_DOORS } from './doors';
import { getRelativeDate } from './relative-dates';
import type { DemoUsers } from './users';
import { createRecords } from '../api/records';

type Check = Pick<ReminderPayload, 'title' | 'intervalCount'> & Partial<ReminderPayload>;

export const FIRE_DOOR_CHECKLIST = [
  'Closes and latches by itself',
  'Not wedged or blocked',
  'Leaf and frame undamaged',
  'Gaps within tolerance',
  'Seals are intact',
  'Hinges, lock and closer secure',
  'Glazing is sound',
  'Plate is readable',
];

/** The other doors are due later, at five-day steps. */
const DAYS_UNTIL_DUE_BY_DOOR: Record<string, number> = { 'T-U1.04': -11, 'T-0.02': 6, 'T-0.03': 6 };

const COMPONENT_CHECKS: (Check & { daysUntilDueByComponent: Record<string, number> })[] = [
  {
    title: 'Fire damper test',
    intervalCount: 12,
    daysUntilDueByComponent: { 'FD-1': 95, 'FD-2': 4, 'FD-3': 95, 'FD-4': 210 },
  },
  {
    title: 'Emergency light test',
    intervalCount: 6,
    daysUntilDueByComponent: {
      'Lights, stairwell north': -4,
      'Lights, stairwell south': 45,
      'Lights, car park': 80,
    },
  },
  {
    title: 'Extinguisher service',
    intervalCount: 36,
    daysUntilDueByComponent: { 'FE-1': 320, 'FE-2': 320, 'FE-3': 540, 'FE-4': 540 },
  },
  { title: 'Fire alarm service', intervalCount: 12, daysUntilDueByComponent: { 'Fire alarm panel': 62 } },
  { title: 'Smoke vent test', intervalCount: 12, daysUntilDueByComponent: { 'SV-1': 130 } },
];

const BUILDING_CHECKS: Check[] = [
  { title: 'Escape route walk', intervalUnit: 'week', intervalCount: 4, nextDue: getRelativeDate(16) },
  { title: 'Evacuation drill', intervalUnit: 'month', intervalCount: 12, nextDue: getRelativeDate(118) },
  { title: 'Fire plan review', intervalUnit: 'month', intervalCount: 24, nextDue: getRelativeDate(260) },
  { title: 'Key safe check', intervalUnit: 'month', intervalCount: 12, nextDue: getRelativeDate(74) },
  { title: 'Hose reel check', intervalUnit: 'month', intervalCount: 12, nextDue: getRelativeDate(190) },
  { title: 'Fire warden training', intervalUnit: 'month', intervalCount: 12, nextDue: getRelativeDate(150) },
];

function buildDoorReminders(assigneeId: string): Partial<Reminder>[] {
  return DEMO_DOORS.filter((door) => door.compartments).map(({ label }, index) => ({
    id: getDemoId('reminder', label),
    title: 'Fire door check',
    targetType: 'door',
    targetId: getDemoId('door', label),
    intervalUnit: 'month',
    intervalCount: 6,
    nextDue: getRelativeDate(DAYS_UNTIL_DUE_BY_DOOR[label] ?? 20 + index * 5),
    assigneeId,
    checklist: FIRE_DOOR_CHECKLIST,
  }));
}

function buildComponentReminders(assigneeId: string): Partial<Reminder>[] {
  return COMPONENT_CHECKS.flatMap(({ daysUntilDueByComponent, ...check }) =>
    Object.entries(daysUntilDueByComponent).map(([name, daysUntilDue]) => ({
      ...check,
      id: getDemoId('reminder', name),
      targetType: 'component',
      targetId: getDemoId('component', name),
      intervalUnit: 'month',
      nextDue: getRelativeDate(daysUntilDue),
      assigneeId,
    })),
  );
}

export async function seedReminders({ manager, trade, doorInstaller }: DemoUsers): Promise<void> {
  await createRecords(manager, BLOCK_A_ID, 'reminder', buildDoorReminders(doorInstaller.id));
  await createRecords(manager, BLOCK_A_ID, 'reminder', buildComponentReminders(trade.id));
  for (const propertyId of [BLOCK_A_ID, SCHOOL_ID, RESIDENCE_ID]) {
    await createRecords(manager, propertyId, 'reminder', BUILDING_CHECKS);
  }
}
