import { createHmac } from 'node:crypto';

import dayjs from 'dayjs';

import type { IceServersResponse } from './schemas.ts';
import type { AppContext } from '../../context.ts';

/** The app requests new credentials for each peer connection. */
const CREDENTIAL_LIFETIME_MINUTES = 60;

/** Returns ICE_SERVER_URLS, each TURN server with credentials for coturn's `use-auth-secret` mode. */
export function buildIceServers({ config, clock }: AppContext, userId: string): IceServersResponse {
  const expiresAt = dayjs(clock.now()).add(CREDENTIAL_LIFETIME_MINUTES, 'minute');
  const username = `${expiresAt.unix()}:${userId}`;
  const credential =
    config.TURN_SECRET && createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return {
    iceServers: config.ICE_SERVER_URLS.map((urls) =>
      urls.startsWith('turn') ? { urls, username, credential } : { urls },
    ),
  };
}
