import { useTranslation } from 'react-i18next';

import type { RestoreErrorCode } from '@/src/application/restore';
import { playErrorHaptic, playSuccessHaptic } from '@/src/services/haptics';

import { useFeedback } from './useFeedback';

/** Returns a function that explains `errorCode`, or shows `successMessage` when it is null. */
export function useRestoreFeedback(): (errorCode: RestoreErrorCode | null, successMessage: string) => void {
  const { t } = useTranslation();
  const { showDialog, showToast } = useFeedback();

  return (errorCode, successMessage) => {
    if (errorCode) {
      playErrorHaptic();
      void showDialog({
        title: t('history.restoreErrorTitle'),
        message: t(`history.restoreError.${errorCode}`),
      });
    } else {
      playSuccessHaptic();
      showToast(successMessage);
    }
  };
}
