import type { Row } from '../rows.ts';
import type { ScopeState } from '../scope-state.ts';

/** Returns null unless `assigneeId` is a current or former member of the scope. */
export function resolveAssigneeId(state: ScopeState, assigneeId: string | null): string | null {
  return state.listRows('membership').some((membership) => membership.userId === assigneeId)
    ? assigneeId
    : null;
}

type Target = Pick<Row<'reminder'>, 'targetType' | 'targetId'>;

/** A target needs both a type and an id. */
export function resolveTarget({ targetType, targetId }: Target): Target {
  const hasTarget = targetType !== 'none' && targetId !== null;
  return hasTarget ? { targetType, targetId } : { targetType: 'none', targetId: null };
}
