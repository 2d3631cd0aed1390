import { normalizeEmail } from '@/server/src/rules/text';
import {
  patchCurrentUser,
  postCodeRequest,
  postCodeVerification,
  postSignOut,
} from '@/src/api/account-routes';
import { logUnexpectedError } from '@/src/api/errors';
import type {
  CodeRequest,
  SignInResponse,
  UpdateUserRequest,
  VerifyCodeRequest,
} from '@/src/api/generated/types.gen';
import { writeStoredTokens } from '@/src/api/stored-tokens';
import { clearDatabase } from '@/src/database/clear-database';
import { countMeasureDrafts } from '@/src/database/repositories/measure-drafts';
import { findStoredUser, saveStoredUser } from '@/src/database/repositories/stored-user';
import { getSyncCounts } from '@/src/database/repositories/sync-counts';
import { loadSyncStatus } from '@/src/sync/sync-status';

import type { AppRuntime } from './app-runtime';

/** `unsyncedCount` counts records, files and measure drafts. */
export type UnsavedChangeCounts = { unsyncedCount: number; rejectedCount: number };

/** Asks whether to delete the previous user's unsaved changes. */
export type AccountSwitchConfirmation = (counts: UnsavedChangeCounts) => Promise<boolean>;

/** Counts what a sign-out or an account switch would delete for good. */
export async function countUnsavedChanges({ database }: AppRuntime): Promise<UnsavedChangeCounts> {
  const counts = await database.runTransaction(getSyncCounts);
  const draftCount = await countMeasureDrafts(database);
  return {
    unsyncedCount:
      counts.pendingChangeCount + counts.pendingUploadCount + counts.failedUploadCount + draftCount,
    rejectedCount: counts.rejectedChangeCount,
  };
}

export async function clearAccountData(runtime: AppRuntime): Promise<void> {
  const { services, database, sessionStore, syncStatusStore, syncEngine } = runtime;
  await syncEngine.stop();
  await services.tokenStorage.deleteValue();
  // Without a user, `writeChanges` throws, so nothing is written after the database is cleared.
  sessionStore.setState({ status: 'signedOut', user: null });
  await clearDatabase(database);
  await services.fileStorage.deleteAllFiles();
  await services.clearImageCache();
  await loadSyncStatus(runtime);
  syncStatusStore.setState({ errorCode: null });
}

/**
 * The last step of every sign-in method. Another address's data is deleted first, after
 * `confirmAccountSwitch` if it has unsaved changes. Returns false when the switch was declined.
 */
export async function completeSignIn(
  runtime: AppRuntime,
  { user, ...tokens }: SignInResponse,
  confirmAccountSwitch: AccountSwitchConfirmation,
): Promise<boolean> {
  const { services, database, apiClient, sessionStore, syncEngine } = runtime;
  const previousUser = await findStoredUser(database);
  if (previousUser && previousUser.email !== user.email) {
    const counts = await countUnsavedChanges(runtime);
    if (counts.unsyncedCount + counts.rejectedCount > 0 && !(await confirmAccountSwitch(counts))) {
      return false;
    }
    await clearAccountData(runtime);
  }

  await syncEngine.stop();
  await writeStoredTokens(services.tokenStorage, tokens);
  await saveStoredUser(database, user);
  apiClient.session.open(tokens);
  sessionStore.setState({ status: 'signedIn', user });
  syncEngine.start();
  return true;
}

export function requestSignInCode({ apiClient }: AppRuntime, { email, locale }: CodeRequest): Promise<void> {
  return postCodeRequest(apiClient, { email: normalizeEmail(email), locale });
}

/** See `completeSignIn` for the result. */
export async function verifySignInCode(
  runtime: AppRuntime,
  { email, code }: VerifyCodeRequest,
  confirmAccountSwitch: AccountSwitchConfirmation,
): Promise<boolean> {
  const response = await postCodeVerification(runtime.apiClient, { email: normalizeEmail(email), code });
  return completeSignIn(runtime, response, confirmAccountSwitch);
}

export async function updateProfile(runtime: AppRuntime, changes: UpdateUserRequest): Promise<void> {
  const user = await patchCurrentUser(runtime.apiClient, changes);
  await saveStoredUser(runtime.database, user);
  runtime.sessionStore.setState({ user });
  // The server copies the display name to the user's memberships.
  runtime.syncEngine.requestSync();
}

/** Deletes all data on the device, also when the server is unreachable. Warn with `countUnsavedChanges` first. */
export async function signOutUser(runtime: AppRuntime): Promise<void> {
  await postSignOut(runtime.apiClient).catch(logUnexpectedError);
  await clearAccountData(runtime);
}
