import type { ScopeState } from '../scope-state.ts';

/** Returns null unless `assigneeId` is a current or former member of the scope. */
export function resolveAssigneeId(state: ScopeState, assigneeId: string | null): string | null {
  return state.listRows('membership').some((membership) => membership.userId === assigneeId)
    ? assigneeId
    : null;
}
