import { createAppRuntime } from '@/src/application/app-runtime';

import { buildRecord } from './record-factories';
import { createSignedInSyncServices } from './test-sync-services';

/** Returns functions that start devices, which are stopped after each test. */
export function setUpDevices() {
  const devices = [];
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.stop())));

  async function startDevice(services) {
    const device = await createAppRuntime(services);
    devices.push(device);
    return device;
  }

  return {
    startDevice,
    async restartDevice(device) {
      await device.stop();
      return startDevice(device.services);
    },
    /** Starts an idle device that has `TEST_PROPERTY_ID` and `records`, and talks to the in-memory server. */
    async startSignedInDevice(records = {}) {
      const services = await createSignedInSyncServices({
        records: { property: [buildRecord('property')], ...records },
      });
      const device = await startDevice(services);
      await device.syncEngine.waitUntilIdle();
      return device;
    },
  };
}
