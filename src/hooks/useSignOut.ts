import { useTranslation } from 'react-i18next';

import { countUnsavedChanges, signOutUser } from '@/src/application/session';

import { type Action, useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

export function useSignOut(): Action {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showDialog } = useFeedback();

  return useAction(async () => {
    const { unsyncedCount, rejectedCount } = await countUnsavedChanges(runtime);
    const count = unsyncedCount + rejectedCount;
    const isConfirmed = await showDialog({
      title: t('settings.signOutTitle'),
      message: count > 0 ? t('settings.signOutWarning', { count }) : t('settings.signOutMessage'),
      confirmLabel: count > 0 ? t('settings.signOutAndDelete') : t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOutUser(runtime);
    }
  });
}
