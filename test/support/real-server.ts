import { randomUUID } from 'node:crypto';

import axios from 'axios';
import { Client } from 'pg';
import sharp from 'sharp';

import { startTemporaryBackend } from '@/dev/backend/temporary-backend';
import { fetchLatestSignInCode } from '@/dev/inbox-client';
import { respondToInvitation } from '@/src/application/invitations';
import { requestSignInCode, verifySignInCode } from '@/src/application/session';

import { createRow, syncDevices } from './device-actions';
import { setUpDevices } from './test-devices';
import { createDeviceServices } from './test-sync-services';

/** Returns a small JPEG. Different widths give different bytes. */
export function createJpeg(width = 8) {
  return sharp({ create: { width, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
}

export function getUser(device) {
  return device.sessionStore.getState().user;
}

/** Invites the user of `member`, accepts on that device, and returns the membership's id. */
export async function inviteMember(owner, propertyId, member, role) {
  const membershipId = await createRow(owner, propertyId, 'membership', {
    email: getUser(member).email,
    role,
  });
  await syncDevices(owner);
  await respondToInvitation(member, membershipId, 'accept');
  await syncDevices(member, owner);
  return membershipId;
}

/** Starts the real server for one test file. Devices have a fake socket, so they pull only when they sync. */
export function setUpRealServer() {
  const { startDevice, restartDevice } = setUpDevices();
  let backend;
  beforeAll(async () => {
    backend = await startTemporaryBackend();
  });
  afterAll(() => backend.close());

  function createServices() {
    return createDeviceServices(backend.apiUrl, (config) =>
      axios.getAdapter('http')({ ...config, proxy: false }),
    );
  }

  async function signInDevice(
    device,
    email = `${randomUUID()}@example.test`,
    confirmAccountSwitch = async () => true,
  ) {
    await requestSignInCode(device, { email });
    const code = await fetchLatestSignInCode(backend.inboxUrl, email);
    return verifySignInCode(device, { email, code }, confirmAccountSwitch);
  }

  async function createDevice(serviceOverrides = {}) {
    const device = await startDevice({ ...createServices(), ...serviceOverrides });
    await signInDevice(device);
    await syncDevices(device);
    return device;
  }

  /** Creates a property with an owner and one more member, each on a synced device. */
  async function createSharedProperty(role = 'manager', serviceOverrides = {}) {
    const [owner, member] = await Promise.all([
      createDevice(serviceOverrides),
      createDevice(serviceOverrides),
    ]);
    const propertyId = await createRow(owner, randomUUID(), 'property');
    return { owner, member, propertyId, membershipId: await inviteMember(owner, propertyId, member, role) };
  }

  async function queryServer(statement, parameters?) {
    const client = new Client({ connectionString: backend.environment.DATABASE_URL });
    await client.connect();
    const result = await client.query(statement, parameters).finally(() => client.end());
    return result.rows;
  }

  return {
    getBackend: () => backend,
    createServices,
    signInDevice,
    createDevice,
    createSharedProperty,
    restartDevice,
    queryServer,
  };
}
