import { deleteCurrentUser } from '@/src/api/account-routes';

import type { AppRuntime } from './app-runtime';
import { clearAccountData } from './session';

/** Throws `last_owner` while the user is the only owner of a property. */
export async function deleteAccount(runtime: AppRuntime): Promise<void> {
  await deleteCurrentUser(runtime.apiClient);
  await clearAccountData(runtime);
}
