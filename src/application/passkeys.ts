import {
  postPasskey,
  postPasskeyVerification,
  postRegistrationOptions,
  postSignInOptions,
} from '@/src/api/passkey-routes';
import { createCredential, getCredential } from '@/src/services/passkey-prompt';

import type { AppRuntime } from './app-runtime';
import { type AccountSwitchConfirmation, completeSignIn } from './session';

/** Does nothing when the user dismisses the prompt. */
export async function registerPasskey({ apiClient }: AppRuntime, name: string): Promise<void> {
  const credential = await createCredential(await postRegistrationOptions(apiClient));
  if (credential) {
    await postPasskey(apiClient, { name, credential });
  }
}

/** Does nothing when the user dismisses the prompt. */
export async function signInWithPasskey(
  runtime: AppRuntime,
  confirmAccountSwitch: AccountSwitchConfirmation,
): Promise<void> {
  const credential = await getCredential(await postSignInOptions(runtime.apiClient));
  if (credential) {
    const response = await postPasskeyVerification(runtime.apiClient, { credential });
    await completeSignIn(runtime, response, confirmAccountSwitch);
  }
}
