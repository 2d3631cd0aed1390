import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { logUnexpectedError } from '@/src/api/errors';
import { type DialogOptions, type Feedback, FeedbackContext } from '@/src/hooks/useFeedback';
import { i18n } from '@/src/i18n';
import { getErrorMessage } from '@/src/i18n/error-message';
import { playErrorHaptic } from '@/src/services/haptics';
import { radiusScale, spacingScale } from '@/src/theme/tokens';

import { MessageDialog } from '../ui/MessageDialog';

const TOAST_DURATION_MS = 2500;

type QueuedDialog = { options: DialogOptions; resolve: (isConfirmed: boolean) => void };

type Props = { children: ReactNode };

export function FeedbackProvider({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [[dialog], setDialogQueue] = useState<QueuedDialog[]>([]);
  const [toastMessage, setToastMessage] = useState<string | null>(null);

  const feedback = useMemo<Feedback>(() => {
    function showDialog(options: DialogOptions): Promise<boolean> {
      Keyboard.dismiss();
      return new Promise((resolve) => setDialogQueue((queue) => [...queue, { options, resolve }]));
    }
    function showError(error: unknown): void {
      logUnexpectedError(error);
      playErrorHaptic();
      void showDialog({ title: i18n.t('common.actionFailed'), message: getErrorMessage(error) });
    }
    return { showDialog, showError, showToast: setToastMessage };
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setDialogQueue((queue) => queue.filter((queuedDialog) => queuedDialog !== dialog));
    dialog?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>{children}</Portal.Host>
      {dialog && <MessageDialog {...dialog.options} onClose={closeDialog} />}
      {toastMessage !== null && (
        <Snackbar
          key={toastMessage}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToastMessage(null)}
          pointerEvents="none"
          wrapperStyle={[styles.toastWrapper, { top: insets.top }]}
          style={styles.toast}
        >
          {toastMessage}
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  toastWrapper: { bottom: 'auto' },
  toast: { marginTop: spacingScale.xs, marginHorizontal: spacingScale.lg, borderRadius: radiusScale.input },
});
