import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

/** The returned function resolves to true when the user agrees to discard their input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  return () =>
    showDialog({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

/** Asks for confirmation before the screen closes, whether by button, back gesture or Android's back button. */
export function useDiscardPrompt(hasUnsavedChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
