import { BLOCK_A_ID, RESIDENCE_ID, SCHOOL_ID } from './demo-ids';
import type { DemoUsers } from './users';
import { addMember, createProperty } from '../api/properties';
import { createRecord } from '../api/records';

export async function seedProperties({
  owner,
  manager,
  trade,
  doorInstaller,
  viewer,
}: DemoUsers): Promise<void> {
  await createProperty(owner, {
    id: BLOCK_A_ID,
    name: 'Block A',
    addressLine: 'Musterstrasse 12, 8005 Zürich',
    notes:
      'Office building with an underground car park. The fire-service key safe is left of the main entrance.',
  });
  await addMember(owner, BLOCK_A_ID, manager, { role: 'manager' });
  await addMember(owner, BLOCK_A_ID, trade, { role: 'trade', trade: 'electrical' });
  await addMember(owner, BLOCK_A_ID, doorInstaller, { role: 'trade', trade: 'doors' });
  await addMember(owner, BLOCK_A_ID, viewer, { role: 'viewer' });

  await createProperty(manager, {
    id: SCHOOL_ID,
    name: 'Schulhaus Lindenhof',
    addressLine: 'Beispielweg 3, 3011 Bern',
    notes: 'Noisy work only on Wednesday afternoons and during school holidays.',
  });
  await addMember(manager, SCHOOL_ID, owner, { role: 'manager' });
  await addMember(manager, SCHOOL_ID, trade, { role: 'trade', trade: 'electrical' });

  await createProperty(manager, {
    id: RESIDENCE_ID,
    name: 'Résidence du Lac',
    addressLine: 'Rue Exemple 8, 1006 Lausanne',
  });
  await addMember(manager, RESIDENCE_ID, owner, { role: 'viewer' });

  // Pending invitations: one in Block A's member list, one on the viewer's property list.
  await createRecord(owner, BLOCK_A_ID, 'membership', {
    email: 'ventilation@emberproof.test',
    role: 'trade',
    trade: 'hvac',
  });
  await createRecord(manager, SCHOOL_ID, 'membership', { email: viewer.email, role: 'viewer' });
}
