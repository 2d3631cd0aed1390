import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/src/application/delete-account';
import { countUnsavedChanges } from '@/src/application/session';

import { type Action, useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useCurrentUser } from './useSession';

export function useDeleteAccount(): Action {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { email } = useCurrentUser();
  const { showDialog } = useFeedback();

  return useAction(async () => {
    const { unsyncedCount, rejectedCount } = await countUnsavedChanges(runtime);
    const count = unsyncedCount + rejectedCount;
    const message = t('settings.deleteAccountMessage', { email });
    const isConfirmed = await showDialog({
      title: t('settings.deleteAccountTitle'),
      message: count > 0 ? `${message}\n\n${t('settings.deleteAccountWarning', { count })}` : message,
      confirmLabel: t('settings.deleteAccount'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(runtime);
    }
  });
}
