import { test } from 'vitest';

import { createMember, createNonMember, createPropertyOwner } from './record-factories.ts';
import { createTestContext } from './test-context.ts';

/**
 * `it` with fixtures: one `context` per file and, per test, a new property with a sync client for each role.
 * A fixture is created only when a test names it.
 */
export const it = test
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  .extend('context', { scope: 'file' }, async ({}, { onCleanup }) => {
    const context = await createTestContext();
    onCleanup(() => context.close());
    return context;
  })
  .extend('owner', ({ context }) => createPropertyOwner(context))
  .extend('manager', ({ context, owner }) => createMember(context, owner, { role: 'manager' }))
  .extend('tradeMember', ({ context, owner }) =>
    createMember(context, owner, { role: 'trade', trade: 'electrical' }),
  )
  .extend('viewer', ({ context, owner }) => createMember(context, owner, { role: 'viewer' }))
  .extend('nonMember', ({ context, owner }) => createNonMember(context, owner));
