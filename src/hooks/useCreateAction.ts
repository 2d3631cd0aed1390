import { router } from 'expo-router';

import { canCreateRecord, type ContentEntity } from '@/server/src/rules/permissions';
import { getCreatePath, type RoutableEntity } from '@/src/domain/routes';

import { useCurrentProperty } from './useProperties';

export type CreateAction = { label: string; icon: 'plus'; onPress: () => void };

/** Returns the action that opens the form of `entity` with `params`, or undefined when the role may not create one. */
export function useCreateAction(
  entity: RoutableEntity & ContentEntity,
  label: string,
  params?: Record<string, string>,
): CreateAction | undefined {
  const { property, actor } = useCurrentProperty();
  const pathname = getCreatePath(property.id, entity);
  return canCreateRecord(actor, entity)
    ? { label, icon: 'plus', onPress: () => router.navigate({ pathname, params }) }
    : undefined;
}
