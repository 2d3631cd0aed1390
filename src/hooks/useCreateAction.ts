import { router } from 'expo-router';

import { canCreateRecord, type ContentEntity } from '@/server/src/rules/permissions';
import { getCreatePath, type RoutableEntity } from '@/src/domain/routes';

import { useCurrentProperty } from './useProperties';

export type CreateAction = { label: string; icon: 'plus' | 'camera' | 'upload'; onPress: () => void };

type CreateOptions = { icon?: CreateAction['icon']; params?: Record<string, string> };

/** Returns the action that opens the form of `entity` with `params`, or undefined when the role may not create one. */
export function useCreateAction(
  entity: RoutableEntity & ContentEntity,
  label: string,
  { icon = 'plus', params }: CreateOptions = {},
): CreateAction | undefined {
  const { property, actor } = useCurrentProperty();
  const pathname = getCreatePath(property.id, entity);
  return canCreateRecord(actor, entity)
    ? { label, icon, onPress: () => router.navigate({ pathname, params }) }
    : undefined;
}
