import { type ApiClient, emptyBodySchema } from './api-client';
import type {
  Passkey,
  PasskeyList,
  PasskeyRegistrationOptions,
  PasskeyRegistrationRequest,
  PasskeySignInOptions,
  PasskeySignInRequest,
  SignInResponse,
} from './generated/types.gen';
import {
  zPasskey,
  zPasskeyList,
  zPasskeyRegistrationOptions,
  zPasskeySignInOptions,
  zSignInResponse,
} from './generated/zod.gen';

export function getPasskeys(apiClient: ApiClient): Promise<PasskeyList> {
  return apiClient.sendRequest(zPasskeyList, { method: 'GET', url: '/passkeys' });
}

export function postRegistrationOptions(apiClient: ApiClient): Promise<PasskeyRegistrationOptions> {
  return apiClient.sendRequest(zPasskeyRegistrationOptions, {
    method: 'POST',
    url: '/passkeys/options',
    data: {},
  });
}

export function postPasskey(apiClient: ApiClient, data: PasskeyRegistrationRequest): Promise<Passkey> {
  return apiClient.sendRequest(zPasskey, { method: 'POST', url: '/passkeys', data });
}

export async function deletePasskey(apiClient: ApiClient, passkeyId: string): Promise<void> {
  await apiClient.sendRequest(emptyBodySchema, { method: 'DELETE', url: `/passkeys/${passkeyId}` });
}

export function postSignInOptions(apiClient: ApiClient): Promise<PasskeySignInOptions> {
  return apiClient.sendPublicRequest(zPasskeySignInOptions, {
    method: 'POST',
    url: '/auth/passkey/options',
    data: {},
  });
}

export function postPasskeyVerification(
  apiClient: ApiClient,
  data: PasskeySignInRequest,
): Promise<SignInResponse> {
  return apiClient.sendPublicRequest(zSignInResponse, { method: 'POST', url: '/auth/passkey/verify', data });
}
