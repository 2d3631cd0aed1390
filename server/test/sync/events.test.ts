import { expect, onTestFinished } from 'vitest';

import { it } from '../support/property-test.ts';
import {
  createRecord,
  deleteProperty,
  prepareCreateEntry,
  pullMembership,
} from '../support/record-factories.ts';

function recordEvents({ events }, eventName) {
  const payloads = [];
  const listener = (payload) => payloads.push(payload);
  events.on(eventName, listener);
  onTestFinished(() => events.off(eventName, listener));
  return payloads;
}

it('emits scopeChanged with the new counter', async ({ context, owner }) => {
  const payloads = recordEvents(context, 'scopeChanged');

  await createRecord(owner, 'measure');

  expect(payloads).toEqual([{ scopeId: owner.scopeId, kind: 'property', lastChangeSeq: 3 }]);
});

it('emits no scopeChanged for a rejected entry', async ({ context, viewer }) => {
  const payloads = recordEvents(context, 'scopeChanged');

  await viewer.pushCreate('measure', { title: 'Seal' });

  expect(payloads).toEqual([]);
});

it('emits messageCreated once for a repeated entry', async ({ context, owner }) => {
  const entry = await prepareCreateEntry(owner, 'message');
  const payloads = recordEvents(context, 'messageCreated');

  const { record } = await owner.pushEntry(entry);
  await owner.pushEntry(entry);

  expect(payloads).toEqual([record]);
});

it('emits scopeListChanged for an invitee who has an account', async ({ context, owner, nonMember }) => {
  const payloads = recordEvents(context, 'scopeListChanged');

  await createRecord(owner, 'membership', { email: nonMember.user.email });

  expect(payloads).toEqual([{ userId: nonMember.user.id }]);
});

it('emits scopeListChanged for a member of a deleted property', async ({ context, owner, viewer }) => {
  const payloads = recordEvents(context, 'scopeListChanged');

  await deleteProperty(owner);

  expect(payloads).toContainEqual({ userId: viewer.user.id });
});

it('emits membershipEnded for a removed member', async ({ context, owner, viewer }) => {
  const payloads = recordEvents(context, 'membershipEnded');

  await owner.deleteRecord('membership', await pullMembership(viewer));

  expect(payloads).toEqual([{ propertyId: owner.scopeId, userId: viewer.user.id }]);
});
