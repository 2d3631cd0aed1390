import { signInUser, type ApiUser } from '../api/users';
import type { BackendUrls } from '../backend/backend';
import { TEST_LOGINS } from '../test-logins';

export type DemoUsers = Record<keyof typeof TEST_LOGINS, ApiUser>;

export async function signInDemoUsers(backend: BackendUrls): Promise<DemoUsers> {
  const [owner, manager, trade, doorInstaller, viewer, support] = await Promise.all([
    signInUser(backend, TEST_LOGINS.owner),
    signInUser(backend, TEST_LOGINS.manager),
    signInUser(backend, TEST_LOGINS.trade),
    signInUser(backend, TEST_LOGINS.doorInstaller),
    signInUser(backend, TEST_LOGINS.viewer),
    signInUser(backend, TEST_LOGINS.support),
  ]);
  return { owner, manager, trade, doorInstaller, viewer, support };
}
