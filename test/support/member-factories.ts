import { randomUUID } from 'node:crypto';

import { buildRecord } from './record-factories';

/** Returns the accepted membership of a user other than `TEST_USER`. */
export function buildOtherMember(values = {}) {
  return buildRecord('membership', {
    userId: randomUUID(),
    email: 'beat@example.test',
    displayName: 'Beat Frei',
    role: 'trade',
    ...values,
  });
}
