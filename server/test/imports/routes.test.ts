import { expect } from 'vitest';

import { countStoredFiles } from '../support/files.ts';
import { requestPreview } from '../support/imports.ts';
import { it } from '../support/property-test.ts';

const DOOR_LIST = 'Door,Room\nT1,Hall';

it('returns the columns and rows to a manager, and stores nothing', async ({ context, manager }) => {
  const response = await requestPreview(context, manager, 'doors', DOOR_LIST);

  expect(response.json()).toMatchObject({
    columns: [{ field: 'label' }, { field: 'room' }],
    rows: [{ rowNumber: 2, values: { label: 'T1', room: 'Hall' }, errors: [] }],
  });
  expect(await manager.pullRecords('door')).toEqual([]);
  expect(await countStoredFiles(context)).toBe(0);
});

it('returns forbidden to a trade member', async ({ context, tradeMember }) => {
  const response = await requestPreview(context, tradeMember, 'doors', DOOR_LIST);

  expect(response.json().code).toBe('forbidden');
});

it('returns not_a_member to a non-member', async ({ context, nonMember }) => {
  const response = await requestPreview(context, nonMember, 'doors', DOOR_LIST);

  expect(response.json().code).toBe('not_a_member');
});

it.for([
  ['import_too_large', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), {}],
  ['import_empty', '', {}],
  ['invalid_request', DOOR_LIST, { mapping: '{' }],
  ['invalid_request', DOOR_LIST, { kind: 'measures' }],
])('returns %s for invalid input %#', async ([code, content, fields], { context, owner }) => {
  const response = await requestPreview(context, owner, 'doors', content, fields);

  expect(response.json().code).toBe(code);
});
