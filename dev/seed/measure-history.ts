import { BLOCK_A_ID, getDemoId } from './demo-ids';
import { CABLE_SEAL, PIPE_COLLAR } from './measure-templates';
import { createDemoMeasure } from './measures';
import type { DemoUsers } from './users';
import { deleteRecord, updateRecord } from '../api/records';

const FINAL_TITLE = 'Cable tray seal EI90';

async function seedTitleConflict(users: DemoUsers): Promise<void> {
  const createdMeasure = await createDemoMeasure(
    users,
    BLOCK_A_ID,
    {
      ...CABLE_SEAL,
      id: getDemoId('measure', FINAL_TITLE),
      title: 'Cable seal',
      floor: '1. UG',
      room: 'Plant room',
      status: 'in_progress',
      illustrations: ['cable-seal', 'open-penetration', 'cable-seal', 'pipe-collars'],
    },
    1,
  );
  const completedMeasure = await updateRecord(users.trade, 'measure', createdMeasure, { status: 'done' });
  const renamedMeasure = await updateRecord(users.owner, 'measure', completedMeasure, {
    title: 'Cable seal, plant room',
  });
  await updateRecord(users.trade, 'measure', renamedMeasure, { title: FINAL_TITLE }, ['title']);
}

async function seedDeletedMeasure(users: DemoUsers): Promise<void> {
  const fields = { ...PIPE_COLLAR, title: 'Pipe collars (entered twice)', floor: '1. UG', room: 'Laundry' };
  await deleteRecord(users.manager, 'measure', await createDemoMeasure(users, BLOCK_A_ID, fields, 2));
}

export async function seedMeasureHistory(users: DemoUsers): Promise<void> {
  await seedDeletedMeasure(users);
  await seedTitleConflict(users);
}
