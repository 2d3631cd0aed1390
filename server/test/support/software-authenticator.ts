import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;
const EMPTY_AAGUID = Buffer.alloc(16);

function computeSha256(data) {
  return createHash('sha256').update(data).digest();
}

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, Buffer.from(x, 'base64url')],
      [cose.COSEKEYS.y, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** The signature counter stays 0, as it does for the synchronized passkeys of iOS and Android. */
function encodeAuthenticatorData(relyingPartyId, flags) {
  return Buffer.concat([computeSha256(relyingPartyId), Buffer.from([flags]), Buffer.alloc(4)]);
}

/** A WebAuthn authenticator with one ES256 credential and no attestation. */
export function createSoftwareAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');

  function buildCredential(binaryFields) {
    const entries = Object.entries(binaryFields).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString('base64url'),
    ]);
    return { id, rawId: id, type: 'public-key', response: Object.fromEntries(entries) };
  }

  function createCredential({ challenge, rp }, { origin = defaultOrigin } = {}) {
    const authenticatorData = Buffer.concat([
      encodeAuthenticatorData(rp.id, USER_PRESENT_FLAG | USER_VERIFIED_FLAG | CREDENTIAL_DATA_FLAG),
      EMPTY_AAGUID,
      Buffer.from([0, credentialId.length]),
      credentialId,
      encodeCoseKey(publicKey),
    ]);
    const attestation = { fmt: 'none', attStmt: new Map(), authData: authenticatorData };
    return buildCredential({
      clientDataJSON: JSON.stringify({ type: 'webauthn.create', challenge, origin }),
      attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
    });
  }

  function getAssertion({ challenge, rpId }, { origin = defaultOrigin, isUserVerified = true } = {}) {
    const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin });
    const authenticatorData = encodeAuthenticatorData(
      rpId,
      USER_PRESENT_FLAG | (isUserVerified ? USER_VERIFIED_FLAG : 0),
    );
    const signature = sign(
      'sha256',
      Buffer.concat([authenticatorData, computeSha256(clientDataJSON)]),
      privateKey,
    );
    return buildCredential({ clientDataJSON, authenticatorData, signature });
  }

  return { id, createCredential, getAssertion };
}
