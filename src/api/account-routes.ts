import { type ApiClient, emptyBodySchema } from './api-client';
import type {
  CodeRequest,
  SignInResponse,
  UpdateUserRequest,
  User,
  VerifyCodeRequest,
} from './generated/types.gen';
import { zSignInResponse, zUser } from './generated/zod.gen';

/** Signing out must not wait long for a server that is unreachable. */
const SIGN_OUT_TIMEOUT_MS = 3000;

export async function postCodeRequest(apiClient: ApiClient, data: CodeRequest): Promise<void> {
  await apiClient.sendPublicRequest(emptyBodySchema, { method: 'POST', url: '/auth/code/request', data });
}

export function postCodeVerification(apiClient: ApiClient, data: VerifyCodeRequest): Promise<SignInResponse> {
  return apiClient.sendPublicRequest(zSignInResponse, { method: 'POST', url: '/auth/code/verify', data });
}

export async function postSignOut(apiClient: ApiClient): Promise<void> {
  await apiClient.sendRequest(emptyBodySchema, {
    method: 'POST',
    url: '/auth/sign-out',
    data: {},
    timeout: SIGN_OUT_TIMEOUT_MS,
  });
}

export function patchCurrentUser(apiClient: ApiClient, data: UpdateUserRequest): Promise<User> {
  return apiClient.sendRequest(zUser, { method: 'PATCH', url: '/users/me', data });
}

export async function postInvitationResponse(
  apiClient: ApiClient,
  membershipId: string,
  action: 'accept' | 'decline',
): Promise<void> {
  await apiClient.sendRequest(emptyBodySchema, {
    method: 'POST',
    url: `/invitations/${membershipId}/${action}`,
    data: {},
  });
}

export async function deleteCurrentUser(apiClient: ApiClient): Promise<void> {
  await apiClient.sendRequest(emptyBodySchema, { method: 'DELETE', url: '/users/me' });
}
