import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2027-01-04T08:00:00.000Z';

export const TEST_USER = {
  id: '0b9f6c1e-5a44-4d0b-8a53-6f1f4f0c2a01',
  email: 'anna@example.test',
  displayName: 'Anna Keller',
  locale: 'en',
  createdAt: TIMESTAMP,
};

export const TEST_PROPERTY_ID = '7c2d1f0a-93b6-4e57-b1c8-2e5a6d7f8b02';

const DEFAULT_PAYLOADS = {
  property: { name: 'Block A', addressLine: '', notes: '' },
  membership: { email: TEST_USER.email, role: 'owner', trade: null },
  measure: {
    title: 'Cable seal',
    trade: 'fire',
    floor: '',
    room: '',
    description: '',
    status: 'done',
    doorId: null,
    componentId: null,
    certificateId: null,
    recordedAt: TIMESTAMP,
  },
  photo: { parentType: 'measure', width: 2048, height: 1536, capturedAt: TIMESTAMP },
  document: {
    type: 'plan',
    title: 'Floor plan',
    mimeType: 'application/pdf',
    sizeBytes: 1000,
    certificateNo: null,
    issuedOn: null,
    expiresOn: null,
    componentId: null,
  },
  component: {
    name: 'Fire damper',
    kind: '',
    manufacturer: '',
    installedOn: null,
    location: '',
    certificateId: null,
  },
  zone: { name: 'Offices', colorHex: '#2563EB', kind: 'access' },
  door: {
    label: 'T1',
    floor: '',
    room: '',
    compartmentAId: null,
    compartmentBId: null,
    fireRating: '',
    cylinderNo: null,
    keyGroupId: null,
    certificateId: null,
  },
  keyGroup: { name: 'Caretaker', colorHex: '#16A34A' },
  keyGroupAccess: { granted: true },
  reminder: {
    title: 'Fire door check',
    targetType: 'none',
    targetId: null,
    intervalUnit: 'month',
    intervalCount: 6,
    nextDue: '2027-03-01',
    assigneeId: null,
    active: true,
    checklist: [],
  },
  inspection: {
    reminderId: null,
    title: 'Fire door check',
    targetType: 'none',
    targetId: null,
    dueOn: null,
    doneAt: TIMESTAMP,
    result: 'pass',
    note: '',
    checklist: [],
  },
  ticket: {
    kind: 'work',
    title: 'Door does not close',
    description: '',
    priority: 'normal',
    state: 'open',
    assigneeId: null,
    linkedType: null,
    linkedId: null,
  },
  message: { body: 'On my way', photoId: null },
};

const DEFAULT_SERVER_FIELDS = {
  property: { id: TEST_PROPERTY_ID, createdBy: TEST_USER.id },
  membership: {
    userId: TEST_USER.id,
    displayName: TEST_USER.displayName,
    invitedAt: TIMESTAMP,
    acceptedAt: TIMESTAMP,
    endedAt: null,
  },
  measure: { measureNumber: 1, authorId: TEST_USER.id },
  photo: { storageKey: null, authorId: TEST_USER.id },
  document: { storageKey: null, uploadedBy: TEST_USER.id },
  reminder: { anchorDay: 1 },
  inspection: { doneBy: TEST_USER.id },
  ticket: { inspectionId: null, createdBy: TEST_USER.id },
  message: { authorId: TEST_USER.id, authorName: null, messageSeq: 1, sentAt: TIMESTAMP },
  revision: {
    entity: 'measure',
    recordVersion: 2,
    authorId: TEST_USER.id,
    previousValues: {},
    newValues: {},
    conflictFields: [],
    overwrittenAuthorIds: [],
  },
};

/** Returns a payload for `createRecord`. Required references, such as `zoneId` or `parentId`, have no default. */
export function buildPayload(entity, values = {}) {
  return {
    ...DEFAULT_PAYLOADS[entity],
    ...(entity === 'inspection' && { ticketId: randomUUID() }),
    ...values,
  };
}

/** Returns a synced record that `TEST_USER` wrote, by default in the property `TEST_PROPERTY_ID`. */
export function buildRecord(entity, values = {}) {
  const fields = { id: randomUUID(), ...DEFAULT_SERVER_FIELDS[entity], ...buildPayload(entity, values) };
  const propertyId = entity === 'property' ? fields.id : (fields.propertyId ?? TEST_PROPERTY_ID);
  return {
    scopeId: propertyId,
    propertyId,
    version: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    ...(entity === 'message' && { clientId: fields.id }),
    ...fields,
  };
}
