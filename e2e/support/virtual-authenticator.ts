import type { Device } from './device';

/** Gives the device a platform authenticator that accepts every prompt. */
export async function addVirtualAuthenticator({ cdpSession }: Device) {
  await cdpSession.send('WebAuthn.enable');
  await cdpSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
