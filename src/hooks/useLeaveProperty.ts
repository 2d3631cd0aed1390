import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { isActiveMembership, isLastOwner } from '@/server/src/rules/memberships';
import { deleteRecord } from '@/src/application/records';
import { listMemberships } from '@/src/database/repositories/memberships';

import { type Action, useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useCurrentProperty } from './useProperties';
import { useRuntime } from './useRuntime';

export function useLeaveProperty(): Action {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showDialog } = useFeedback();
  const { property, actor } = useCurrentProperty();

  return useAction(async () => {
    const memberships = await listMemberships(runtime.database, property.id);
    const membership = memberships.filter(isActiveMembership).find(({ userId }) => userId === actor.userId);
    // Only the creator of a property that has not synced yet has no membership.
    if (!membership || isLastOwner(membership, memberships)) {
      await showDialog({ title: t('members.lastOwnerTitle'), message: t('errors.last_owner') });
      return;
    }
    const isConfirmed = await showDialog({
      title: t('members.leaveTitle', { name: property.name }),
      message: t('members.leaveMessage'),
      confirmLabel: t('members.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(runtime, 'membership', membership);
      router.dismissTo('/');
    }
  });
}
