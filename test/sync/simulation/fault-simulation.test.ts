import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { readStoredTokens } from '@/src/api/stored-tokens';
import { fetchPullPage } from '@/src/api/sync-routes';
import { createAppRuntime } from '@/src/application/app-runtime';
import { completeSignIn } from '@/src/application/session';
import { createSocketIoConnection } from '@/src/services/native/socket-connection';
import { createRow, syncDevices } from '@/test/support/device-actions';
import { getUser, inviteMember, setUpRealServer } from '@/test/support/real-server';

import {
  expectDeviceToEqualServer,
  expectInspectionEffectsOnce,
  expectPhotoToBeKept,
  expectWriteToBeKept,
} from './invariants';
import { DEVICE_COUNT, runSteps, stepArbitrary } from './steps';

const HISTORY_COUNT = Number(process.env.SIMULATION_HISTORY_COUNT ?? 8);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const HISTORY_TIMEOUT_MS = 60_000;

const { createDevice, createServices, queryServer } = setUpRealServer();

/** Moves the session to an empty device, which is faster than a new sign-in. The last device has a real socket. */
async function replaceDevice(previousDevice, deviceIndex) {
  await previousDevice.stop();
  const socketOverride = deviceIndex === DEVICE_COUNT - 1 && { createSocket: createSocketIoConnection };
  const device = await createAppRuntime({ ...createServices(), ...socketOverride });
  const tokens = await readStoredTokens(previousDevice.services.tokenStorage);
  await completeSignIn(device, { ...tokens, user: getUser(previousDevice) }, async () => true);
  return device;
}

async function createHistory(devices) {
  const [owner, ...members] = devices;
  const propertyId = await createRow(owner, randomUUID(), 'property');
  for (const entity of ['measure', 'zone', 'keyGroup', 'reminder', 'ticket']) {
    await createRow(owner, propertyId, entity);
  }
  for (const member of members) {
    await inviteMember(owner, propertyId, member, 'manager');
  }
  async function restartDevice(deviceIndex) {
    await devices[deviceIndex].stop();
    devices[deviceIndex] = await createAppRuntime(devices[deviceIndex].services);
  }
  return { devices, propertyId, restartDevice, writes: [], photos: [] };
}

async function stopFaults(devices) {
  for (const { services, syncEngine } of devices) {
    services.network.removeInterceptors();
    services.network.setOnline(true);
    await syncEngine.waitUntilIdle();
    // Skips the delays of the upload retry schedule.
    await syncEngine.retryUploads();
  }
  await syncDevices(...devices, ...devices);
}

async function expectNothingLost({ devices, propertyId, writes, photos }) {
  const { changes: serverRecords } = await fetchPullPage(devices[0].apiClient, { scopeId: propertyId });
  const appliedEntries = await queryServer('select entry_id from applied_entries where entry_id = any($1)', [
    writes.flatMap((write) => write.entryIds),
  ]);
  const appliedEntryIds = appliedEntries.map((row) => row.entry_id);

  for (const device of devices) {
    await expectDeviceToEqualServer(device, serverRecords);
  }
  for (const write of writes) {
    await expectWriteToBeKept(write, devices[write.deviceIndex], serverRecords, appliedEntryIds);
  }
  for (const photo of photos) {
    await expectPhotoToBeKept(photo, devices[photo.deviceIndex], serverRecords);
  }
  expectInspectionEffectsOnce(serverRecords);
}

it(
  `loses and repeats no write in ${HISTORY_COUNT} random fault histories`,
  async () => {
    let devices = await Promise.all(Array.from({ length: DEVICE_COUNT }, () => createDevice()));

    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
      async (steps) => {
        devices = await Promise.all(devices.map(replaceDevice));
        try {
          const history = await createHistory(devices);
          await runSteps(history, steps);
          await stopFaults(devices);
          await expectNothingLost(history);
        } finally {
          await Promise.all(devices.map((device) => device.stop()));
          await queryServer('update memberships set ended_at = now() where ended_at is null');
        }
      },
    );

    // The seed fixes the steps but not how requests interleave, so shrinking would be slow and unreliable.
    await fc.assert(property, {
      numRuns: HISTORY_COUNT,
      seed: SEED,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  HISTORY_COUNT * HISTORY_TIMEOUT_MS,
);
