import { randomUUID } from 'node:crypto';

export function generateEmail() {
  return `${randomUUID()}@emberproof.test`;
}

export function buildAuthHeaders({ sessionToken }) {
  return { authorization: `Bearer ${sessionToken}` };
}

/** Calls the sign-in routes, and reads codes from the recorded mails. */
export function createAuthClient({ app, sentMails }) {
  const postJson = (url, payload) => app.inject({ method: 'POST', url, payload });
  const requestCode = (email, locale) => postJson('/auth/code/request', { email, locale });
  const verifyCode = (email, code) => postJson('/auth/code/verify', { email, code });

  async function receiveCode(email, locale) {
    await requestCode(email, locale);
    return sentMails.findLast((mail) => mail.to === email).text.match(/\d{6}/)[0];
  }

  async function signIn(email = generateEmail(), locale) {
    const response = await verifyCode(email, await receiveCode(email, locale));
    return response.json();
  }

  return {
    requestCode,
    verifyCode,
    receiveCode,
    signIn,
    refreshSession: ({ refreshToken }) => postJson('/auth/refresh', { refreshToken }),
    signOut: (tokens) =>
      app.inject({ method: 'POST', url: '/auth/sign-out', headers: buildAuthHeaders(tokens) }),
    getProfile: (tokens) => app.inject({ url: '/users/me', headers: buildAuthHeaders(tokens) }),
    deleteAccount: (tokens) =>
      app.inject({ method: 'DELETE', url: '/users/me', headers: buildAuthHeaders(tokens) }),
  };
}
