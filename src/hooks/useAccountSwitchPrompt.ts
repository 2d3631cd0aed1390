import { useTranslation } from 'react-i18next';

import type { AccountSwitchConfirmation } from '@/src/application/session';

import { useFeedback } from './useFeedback';
import { useSession } from './useSession';

export function useAccountSwitchPrompt(): AccountSwitchConfirmation {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { user } = useSession();

  return ({ unsyncedCount, rejectedCount }) =>
    showDialog({
      title: t('auth.switchTitle'),
      message: t('auth.switchMessage', { count: unsyncedCount + rejectedCount, email: user?.email }),
      confirmLabel: t('auth.switchConfirm'),
      isDestructive: true,
    });
}
