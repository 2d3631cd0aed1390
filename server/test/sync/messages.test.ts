import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { it } from '../support/property-test.ts';
import { createRecord } from '../support/record-factories.ts';

it('keeps an edited message before a later one', async ({ owner }) => {
  const firstMessage = await createRecord(owner, 'message');
  const secondMessage = await createRecord(owner, 'message', { ticketId: firstMessage.ticketId });

  const editedMessage = await owner.updateRecord('message', firstMessage, { body: 'Edited' });

  expect(editedMessage.messageSeq).toBeLessThan(secondMessage.messageSeq);
});

it('accepts a message without text before its photo exists', async ({ owner }) => {
  const photoId = randomUUID();

  expect(await createRecord(owner, 'message', { body: '', photoId })).toMatchObject({ photoId });
});

it('clears the text and the photo of a deleted message', async ({ owner }) => {
  await owner.deleteRecord('message', await createRecord(owner, 'message', { photoId: randomUUID() }));

  expect(await owner.pullRecords('message')).toMatchObject([{ body: '', photoId: null }]);
});
