import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TEXT_LENGTH } from '@/server/src/rules/limits';
import { normalizeText } from '@/server/src/rules/text';
import { playErrorHaptic, playSelectionHaptic } from '@/src/services/haptics';
import { sizeScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import type { IconName } from '../ui/Icon';
import { TextInputBox } from '../ui/TextInputBox';

type Props = {
  text: string;
  leading: ReactNode;
  submitLabel: string;
  submitIcon: IconName;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  /** Called only for text that is neither blank nor too long. */
  onSubmit: () => void;
};

/** Has no `maxLength`, which would truncate pasted text without notice. */
export function MessageInput({
  text,
  leading,
  submitLabel,
  submitIcon,
  onSubmit,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { length } = normalizeText(text);
  const isTooLong = length > MAX_TEXT_LENGTH;

  function handleSubmit(): void {
    if (isTooLong) {
      playErrorHaptic();
    } else if (length > 0) {
      playSelectionHaptic();
      onSubmit();
    }
  }

  return (
    <>
      {isTooLong && (
        <AppText role="alert" variant="caption" color="critical">
          {t('tickets.chat.tooLong', { maximum: MAX_TEXT_LENGTH, count: length - MAX_TEXT_LENGTH })}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.button}>{leading}</View>
        <View style={styles.field}>
          <TextInputBox
            aria-label={t('terms.field.body')}
            placeholder={t('terms.field.body')}
            value={text}
            hasError={isTooLong}
            multiline
            style={[styles.input, text === '' && styles.emptyInput]}
            {...inputProps}
          />
        </View>
        <View style={styles.button}>
          <CircleButton
            icon={submitIcon}
            label={submitLabel}
            color={isTooLong ? 'tertiary' : 'onBright'}
            fill={isTooLong ? 'raised' : 'action'}
            onPress={handleSubmit}
          />
        </View>
      </View>
    </>
  );
}

const SINGLE_LINE_HEIGHT = sizeScale.control - 2;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  button: { justifyContent: 'center', width: sizeScale.touchTarget, height: sizeScale.control },
  field: { flex: 1 },
  input: { minHeight: SINGLE_LINE_HEIGHT, maxHeight: 130 },
  // A multiline input keeps its height when its value is cleared from JavaScript.
  emptyInput: { height: SINGLE_LINE_HEIGHT },
});
