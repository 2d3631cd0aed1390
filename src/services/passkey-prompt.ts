import * as Passkeys from 'react-native-passkeys';

import { CodedError } from '@/src/api/errors';
import type {
  PasskeyRegistrationOptions,
  PasskeyRegistrationRequest,
  PasskeySignInOptions,
  PasskeySignInRequest,
} from '@/src/api/generated/types.gen';

/** The library has no common code for a dismissed prompt: these are the texts of iOS, Android and WebAuthn. */
const CANCELLATION_PATTERN = /User ?cancelled|NotAllowedError/i;

/** Returns null when the user dismisses the prompt. */
async function runPrompt<Credential>(prompt: Promise<Credential | null>): Promise<Credential | null> {
  try {
    return await prompt;
  } catch (error) {
    if (CANCELLATION_PATTERN.test(String(error))) {
      return null;
    }
    throw new CodedError('passkey_failed', 'The passkey prompt failed', { cause: error });
  }
}

export function isPasskeySupported(): boolean {
  return Passkeys.isSupported();
}

export function createCredential(
  options: PasskeyRegistrationOptions,
): Promise<PasskeyRegistrationRequest['credential'] | null> {
  return runPrompt(Passkeys.create(options));
}

export function getCredential(
  options: PasskeySignInOptions,
): Promise<PasskeySignInRequest['credential'] | null> {
  return runPrompt(Passkeys.get(options));
}
