import type { ScopesResponse } from '@/src/api/generated/types.gen';

import { seedComponents } from './components';
import { seedDocuments } from './documents';
import { seedDoors } from './doors';
import { seedInspections } from './inspections';
import { seedKeyGroupAccess, seedKeyGroups } from './locking-plan';
import { seedMeasureHistory } from './measure-history';
import { seedMeasures } from './measures';
import { seedProperties } from './properties';
import { seedReminders } from './reminders';
import { seedSupportTicket, seedTickets } from './tickets';
import { signInDemoUsers, type DemoUsers } from './users';
import { seedZones } from './zones';
import type { BackendUrls } from '../backend/backend';

/** Each step may refer to the records of earlier steps. */
const SEED_STEPS = [
  seedProperties,
  seedDocuments,
  seedZones,
  seedKeyGroups,
  seedDoors,
  seedKeyGroupAccess,
  seedComponents,
  seedMeasures,
  seedMeasureHistory,
  seedReminders,
  seedInspections,
  seedTickets,
  seedSupportTicket,
];

/** Creates the demo data through the public API, unless the demo owner already has a property. */
export async function seedDemoData(backend: BackendUrls): Promise<DemoUsers> {
  const users = await signInDemoUsers(backend);
  const { scopes } = (await users.owner.client.get<ScopesResponse>('/sync/scopes')).data;
  if (!scopes.some((scope) => scope.kind === 'property')) {
    for (const runSeedStep of SEED_STEPS) {
      await runSeedStep(users);
    }
  }
  return users;
}
