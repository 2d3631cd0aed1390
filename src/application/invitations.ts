import { postInvitationResponse } from '@/src/api/account-routes';
import { deleteInvitation } from '@/src/database/repositories/invitations';

import type { AppRuntime } from './app-runtime';

/** Needs a connection. After an acceptance, the property arrives with the next cycle. */
export async function respondToInvitation(
  { apiClient, database, syncEngine }: AppRuntime,
  membershipId: string,
  action: 'accept' | 'decline',
): Promise<void> {
  try {
    await postInvitationResponse(apiClient, membershipId, action);
    await deleteInvitation(database, membershipId);
  } finally {
    // After a failure, the cycle removes an invitation that was withdrawn.
    syncEngine.requestSync();
  }
}
