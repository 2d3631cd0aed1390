import { test as baseTest, expect } from '@playwright/test';

import { addMember, createProperty } from '@/dev/api/properties';
import type { ServerRecord } from '@/dev/api/records';
import { signInUser, type ApiUser } from '@/dev/api/users';
import type { Backend } from '@/dev/backend/backend';
import { startTemporaryBackend } from '@/dev/backend/temporary-backend';
import type { MembershipPayload } from '@/src/api/generated/types.gen';

import { startAppServer } from './app-server';
import { launchDevice, type Device } from './device';

type TestFixtures = {
  safeAreaInsets: { top?: number; bottom?: number };
  /** Opens the app on a new device, and signs `user` in through the screens when given. */
  openDevice(user?: { email: string }): Promise<Device>;
  /** A new account. */
  owner: ApiUser;
  /** An empty property named "Block A" that belongs to `owner`. */
  property: ServerRecord;
  /** Creates an account that has accepted an invitation to `property`. */
  createMember(fields: Partial<MembershipPayload> & { displayName?: string }): Promise<ApiUser>;
};

type WorkerFixtures = { appUrl: string; backend: Backend };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  appUrl: [
    async ({}, provide) => {
      const appServer = await startAppServer();
      await provide(appServer.appUrl);
      appServer.close();
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ appUrl }, provide) => {
      const backend = await startTemporaryBackend({ CORS_ORIGINS: appUrl });
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  safeAreaInsets: [{}, { option: true }],

  openDevice: async ({ browser, backend, safeAreaInsets }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      const device = await launchDevice(context, backend, safeAreaInsets);
      if (user) {
        await device.signIn(user);
      }
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  owner: async ({ backend }, provide) => provide(await signInUser(backend, { displayName: 'Petra Meier' })),

  property: async ({ owner }, provide) => provide(await createProperty(owner)),

  createMember: ({ backend, owner, property }, provide) =>
    provide(async ({ displayName, ...membershipFields }) => {
      const member = await signInUser(backend, { displayName });
      await addMember(owner, property.id, member, membershipFields);
      return member;
    }),
});

export { expect };
