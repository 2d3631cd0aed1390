import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import { hasReadAccess, isSupportUser } from './access.ts';
import { getEpoch } from './epoch.ts';
import type { ScopesResponse } from './schemas/protocol.ts';
import type { AppContext } from '../../context.ts';
import { users } from '../../database/schema/accounts.ts';
import { memberships, properties, tickets } from '../../database/schema/records.ts';
import { scopes } from '../../database/schema/scopes.ts';
import type { User } from '../auth/authenticate.ts';

const scopeColumns = { id: scopes.id, kind: scopes.kind, lastChangeSeq: scopes.lastChangeSeq };

async function listPropertyScopes({ database }: AppContext, user: User): Promise<ScopesResponse['scopes']> {
  const rows = await database
    .select({ scope: scopeColumns, role: memberships.role, deletedAt: properties.deletedAt })
    .from(memberships)
    .innerJoin(scopes, eq(scopes.id, memberships.scopeId))
    .innerJoin(properties, eq(properties.id, scopes.id))
    .where(
      and(eq(memberships.userId, user.id), isNotNull(memberships.acceptedAt), isNull(memberships.endedAt)),
    )
    .orderBy(memberships.acceptedAt);
  return rows.filter((row) => hasReadAccess(row.role, row.deletedAt)).map((row) => row.scope);
}

async function listSupportScopes(
  { config, database }: AppContext,
  user: User,
): Promise<ScopesResponse['scopes']> {
  const ownScope = database.select(scopeColumns).from(scopes).where(eq(scopes.id, user.id));
  if (!isSupportUser(config, user)) {
    return ownScope;
  }
  const scopeIdsWithTickets = database
    .select({ id: tickets.scopeId })
    .from(tickets)
    .where(eq(tickets.kind, 'support'));
  return ownScope.union(
    database.select(scopeColumns).from(scopes).where(inArray(scopes.id, scopeIdsWithTickets)),
  );
}

async function listInvitations({ database }: AppContext, user: User): Promise<ScopesResponse['invitations']> {
  return database
    .select({
      membershipId: memberships.id,
      propertyName: properties.name,
      inviterName: users.displayName,
      role: memberships.role,
      trade: memberships.trade,
      invitedAt: memberships.invitedAt,
    })
    .from(memberships)
    .innerJoin(properties, eq(properties.id, memberships.propertyId))
    .leftJoin(users, eq(users.id, memberships.invitedBy))
    .where(
      and(
        eq(memberships.email, user.email),
        isNull(memberships.acceptedAt),
        isNull(memberships.endedAt),
        isNull(properties.deletedAt),
      ),
    )
    .orderBy(memberships.invitedAt);
}

export async function listScopes(context: AppContext, user: User): Promise<ScopesResponse> {
  return {
    epoch: await getEpoch(context.database),
    serverTime: context.clock.now().toISOString(),
    scopes: [...(await listPropertyScopes(context, user)), ...(await listSupportScopes(context, user))],
    invitations: await listInvitations(context, user),
  };
}
