import type { Membership } from '@/src/api/generated/types.gen';

/** An invited member has no display name until the invitation is accepted. */
export function getMemberLabel({ displayName, email }: Pick<Membership, 'displayName' | 'email'>): string {
  return displayName || email || '';
}
