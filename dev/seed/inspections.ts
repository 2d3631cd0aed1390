import dayjs from 'dayjs';

import type { Inspection, Reminder } from '@/src/api/generated/types.gen';

import { BLOCK_A_ID, getDemoId } from './demo-ids';
import { renderIllustration } from './illustrations';
import { FIRE_DOOR_CHECKLIST } from './reminders';
import type { DemoUsers } from './users';
import { createPhoto } from '../api/files';
import { createRecord, createRecords, pullRecords } from '../api/records';
import type { ApiUser } from '../api/users';

export const FAILURE_TICKET_ID = getDemoId('ticket', 'Door does not latch');

/** Completes the occurrence before `nextDue`, which leaves the reminder's schedule unchanged. */
function buildPreviousInspection(reminder: Reminder): Partial<Inspection> {
  const previousDue = dayjs(reminder.nextDue).subtract(reminder.intervalCount, reminder.intervalUnit);
  return {
    reminderId: reminder.id,
    title: reminder.title,
    targetType: reminder.targetType,
    targetId: reminder.targetId,
    dueOn: previousDue.format('YYYY-MM-DD'),
    doneAt: previousDue.subtract(2, 'day').hour(10).toISOString(),
    result: 'pass',
    checklist: reminder.checklist.map((label) => ({ label, passed: true })),
  };
}

async function seedFailedInspection(inspector: ApiUser): Promise<void> {
  const inspection = await createRecord(inspector, BLOCK_A_ID, 'inspection', {
    id: getDemoId('inspection', 'Spot check'),
    title: 'Spot check',
    targetType: 'door',
    targetId: getDemoId('door', 'T-U1.04'),
    result: 'fail',
    note: 'Stops 2 cm before the latch.',
    checklist: FIRE_DOOR_CHECKLIST.map((label, index) => ({ label, passed: index > 0 })),
    ticketId: FAILURE_TICKET_ID,
  });
  const jpeg = await renderIllustration('fire-door');
  await createPhoto(inspector, BLOCK_A_ID, { parentType: 'inspection', parentId: inspection.id }, jpeg);
}

export async function seedInspections({ owner, trade, doorInstaller }: DemoUsers): Promise<void> {
  const reminders = await pullRecords(owner, BLOCK_A_ID, 'reminder');
  for (const inspector of [trade, doorInstaller]) {
    const assignedReminders = reminders.filter((reminder) => reminder.assigneeId === inspector.id);
    await createRecords(inspector, BLOCK_A_ID, 'inspection', assignedReminders.map(buildPreviousInspection));
  }
  await seedFailedInspection(owner);
}
