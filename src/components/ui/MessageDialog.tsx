import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

import type { DialogOptions } from '@/src/hooks/useFeedback';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { PillButton } from './PillButton';

type Props = DialogOptions & { onClose: (isConfirmed: boolean) => void };

export function MessageDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      visible
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={() => onClose(false)}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView
        role="alertdialog"
        aria-label={title}
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="secondary">{message}</AppText>
        <View style={styles.actions}>
          {confirmLabel && (
            <PillButton
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onClose(true)}
            />
          )}
          <PillButton
            label={cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.ok')}
            variant="secondary"
            onPress={() => onClose(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    margin: spacingScale.xl,
    borderRadius: radiusScale.sheet,
    borderWidth: 1,
    borderColor: colorTokens.controlBorder,
    backgroundColor: colorTokens.card,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacingScale.sm, padding: spacingScale.xl },
  actions: { gap: spacingScale.sm, marginTop: spacingScale.lg },
});
