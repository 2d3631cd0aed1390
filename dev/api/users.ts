import { randomUUID } from 'node:crypto';

import axios, { type AxiosError, type AxiosInstance } from 'axios';

import type { SignInResponse, User } from '@/src/api/generated/types.gen';

import type { BackendUrls } from '../backend/backend';
import { fetchLatestSignInCode } from '../inbox-client';

/** A signed-in account whose `client` sends its session token. */
export type ApiUser = User & { sessionToken: string; client: AxiosInstance };

function createClient(apiUrl: string): AxiosInstance {
  const client = axios.create({ baseURL: apiUrl, proxy: false });
  client.interceptors.response.use(undefined, ({ config, response, message }: AxiosError) => {
    throw new Error(`${config?.url}: ${message}: ${JSON.stringify(response?.data)}`);
  });
  return client;
}

/** Signs in with the e-mailed code. Without `email`, it creates an account with a unique address. */
export async function signInUser(
  { apiUrl, inboxUrl }: BackendUrls,
  { email = `user-${randomUUID().slice(0, 8)}@emberproof.test`, displayName = 'Test User' } = {},
): Promise<ApiUser> {
  const client = createClient(apiUrl);
  await client.post('/auth/code/request', { email });
  const code = await fetchLatestSignInCode(inboxUrl, email);
  const { sessionToken } = (await client.post<SignInResponse>('/auth/code/verify', { email, code })).data;
  client.defaults.headers.Authorization = `Bearer ${sessionToken}`;
  const { data: user } = await client.patch<User>('/users/me', { displayName });
  return { ...user, sessionToken, client };
}
