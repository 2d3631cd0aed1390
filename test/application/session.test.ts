import { randomUUID } from 'node:crypto';

import { getErrorCode } from '@/src/api/errors';
import { fetchScopes } from '@/src/api/sync-routes';
import { respondToInvitation } from '@/src/application/invitations';
import { signOutUser, updateProfile, verifySignInCode } from '@/src/application/session';
import { listInvitations } from '@/src/database/repositories/invitations';
import { createFileRow, createRow, getStatus, listRows, syncDevices } from '@/test/support/device-actions';
import { createJpeg, getUser, setUpRealServer } from '@/test/support/real-server';
import { buildErrorResponse, dropRequest, dropResponse } from '@/test/support/test-network';
import { waitUntil } from '@/test/support/wait-until';

const { createDevice, createSharedProperty, queryServer, restartDevice, signInDevice } = setUpRealServer();

/** Makes the server answer 401 until the device refreshes. */
async function invalidateSessionToken(device) {
  const tokens = JSON.parse(await device.services.tokenStorage.readValue());
  device.apiClient.session.open({ ...tokens, sessionToken: 'expired' });
}

/** Returns a device whose session has ended on the server while a property waits in its outbox. */
async function createExpiredDevice() {
  const device = await createDevice();
  await queryServer('delete from sessions where user_id = $1', [getUser(device).id]);
  await createRow(device, randomUUID(), 'property');
  await waitUntil(() => expect(device.sessionStore.getState().status).toBe('expired'));
  return device;
}

it('reports invalid_code for a wrong sign-in code', async () => {
  const device = await createDevice();

  const errorCode = await verifySignInCode(device, { email: 'nobody@example.test', code: '000000' }).catch(
    getErrorCode,
  );

  expect(errorCode).toBe('invalid_code');
});

it('restores the session and the profile without a network', async () => {
  const device = await createDevice();
  await updateProfile(device, { displayName: 'Anna Keller' });
  device.services.network.setOnline(false);

  const restartedDevice = await restartDevice(device);

  expect(restartedDevice.sessionStore.getState()).toMatchObject({
    status: 'signedIn',
    user: { displayName: 'Anna Keller' },
  });
  expect(getStatus(restartedDevice).state).toBe('offline');
});

describe('token refresh', () => {
  it('refreshes once when six requests get 401 at once', async () => {
    const device = await createDevice();
    await invalidateSessionToken(device);

    await Promise.all(Array.from({ length: 6 }, () => fetchScopes(device.apiClient)));

    expect(device.services.network.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it.each([
    ['times out', dropRequest],
    ['loses its response', dropResponse],
    ['returns 503', () => buildErrorResponse(503, 'database_unavailable')],
    ["gets a proxy's 401", () => ({ status: 401, data: '<html>Sign in</html>' })],
  ])('stays signed in and recovers when the refresh %s', async (_fault, handler) => {
    const device = await createDevice();
    await invalidateSessionToken(device);
    device.services.network.interceptRoute('POST /auth/refresh', handler, { times: 1 });

    await syncDevices(device, device);

    expect(device.services.network.listRequests('POST /auth/refresh')).toHaveLength(2);
    expect(device.sessionStore.getState().status).toBe('signedIn');
    expect(getStatus(device).state).toBe('synced');
  });
});

describe('an expired session', () => {
  it('stays expired and keeps its data after a restart', async () => {
    const device = await restartDevice(await createExpiredDevice());

    expect(device.sessionStore.getState().status).toBe('expired');
    expect(getStatus(device).pendingChangeCount).toBe(1);
  });

  it('drains the outbox when the same address signs in again', async () => {
    const device = await createExpiredDevice();

    await signInDevice(device, getUser(device).email);
    await syncDevices(device);

    expect(await listRows(device, 'property')).toMatchObject([{ version: 1, isPending: false }]);
  });

  it('keeps its data when the switch to another address is declined', async () => {
    const device = await createExpiredDevice();
    const confirmAccountSwitch = jest.fn(async () => false);

    const isSignedIn = await signInDevice(device, undefined, confirmAccountSwitch);

    expect(isSignedIn).toBe(false);
    expect(confirmAccountSwitch).toHaveBeenCalledWith({ unsyncedCount: 1, rejectedCount: 0 });
    expect(await listRows(device, 'property')).toHaveLength(1);
  });

  it('deletes its data unsent when the switch is confirmed', async () => {
    const device = await createExpiredDevice();

    await signInDevice(device);
    await syncDevices(device);

    expect(await listRows(device, 'property')).toEqual([]);
  });
});

describe('sign-out', () => {
  it('ends the session on the server', async () => {
    const device = await createDevice();
    const userId = getUser(device).id;

    await signOutUser(device);

    expect(await queryServer('select from sessions where user_id = $1', [userId])).toEqual([]);
  });

  it('clears records, files, tokens and the image cache while offline', async () => {
    const device = await createDevice({ clearImageCache: jest.fn() });
    device.services.network.setOnline(false);
    const propertyId = await createRow(device, randomUUID(), 'property');
    await createFileRow(device, propertyId, 'document', {}, await createJpeg());

    await signOutUser(device);

    expect(device.sessionStore.getState()).toEqual({ status: 'signedOut', user: null });
    expect(await listRows(device, 'property')).toEqual([]);
    expect(device.services.fileStorage.contentsByFileName.size).toBe(0);
    expect(await device.services.tokenStorage.readValue()).toBeNull();
    expect(device.services.clearImageCache).toHaveBeenCalled();
  });

  it('stores and sends nothing of the first user when a pull is in flight and another user signs in', async () => {
    const { owner, member, propertyId } = await createSharedProperty();
    const { network } = member.services;
    await createRow(owner, propertyId, 'measure');
    await syncDevices(owner);
    let deliverPullResponse;
    network.interceptRoute('POST /sync/push', dropRequest);
    network.interceptRoute('GET /sync/pull', async ({ forwardRequest }) => {
      const response = await forwardRequest();
      await new Promise((resolve) => (deliverPullResponse = resolve));
      return response;
    });
    await createRow(member, propertyId, 'measure');
    await waitUntil(() => expect(deliverPullResponse).toBeDefined());

    await signOutUser(member);
    network.removeInterceptors();
    network.requests = [];
    await signInDevice(member);
    deliverPullResponse();
    await syncDevices(member);

    expect(await listRows(member, 'measure')).toEqual([]);
    expect(JSON.stringify(network.requests)).not.toContain(propertyId);
  });
});

describe('invitations', () => {
  async function createInvitation() {
    const [owner, invitee] = await Promise.all([createDevice(), createDevice()]);
    const propertyId = await createRow(owner, randomUUID(), 'property');
    const membershipId = await createRow(owner, propertyId, 'membership', {
      email: getUser(invitee).email,
      role: 'viewer',
    });
    await syncDevices(owner, invitee);
    return { invitee, membershipId };
  }

  it('stores an invitation without any data of its property', async () => {
    const { invitee, membershipId } = await createInvitation();

    expect(await listInvitations(invitee.database)).toMatchObject([
      { membershipId, propertyName: 'Block A' },
    ]);
    expect(await listRows(invitee, 'property')).toEqual([]);
  });

  it.each([
    ['accept', 1],
    ['decline', 0],
  ])('removes the invitation on %s and then has %i properties', async (action, expectedCount) => {
    const { invitee, membershipId } = await createInvitation();

    await respondToInvitation(invitee, membershipId, action);
    await syncDevices(invitee);

    expect(await listInvitations(invitee.database)).toEqual([]);
    expect(await listRows(invitee, 'property')).toHaveLength(expectedCount);
  });
});
