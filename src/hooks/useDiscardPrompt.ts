import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

/** Asks for confirmation before the screen closes, whether by button, back gesture or Android's back button. */
export function useDiscardPrompt(hasUnsavedChanges: boolean, onDiscard?: () => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await showDialog({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
