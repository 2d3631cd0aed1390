import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { requestSignInCode, verifySignInCode } from '@/src/application/session';
import { useAccountSwitchPrompt } from '@/src/hooks/useAccountSwitchPrompt';
import { useAction } from '@/src/hooks/useAction';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useRuntime } from '@/src/hooks/useRuntime';
import { getCurrentLocale } from '@/src/i18n';
import { getErrorMessage } from '@/src/i18n/error-message';
import { playErrorHaptic } from '@/src/services/haptics';
import { fontFamilies, spacingScale, textStyles } from '@/src/theme/tokens';

import { AuthLayout } from './AuthLayout';
import { FieldFrame } from '../form/FieldFrame';
import { PillButton } from '../ui/PillButton';
import { TextInputBox } from '../ui/TextInputBox';

const CODE_LENGTH = 6;

type Props = { email: string };

export function CodeScreen({ email }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useFeedback();
  const confirmAccountSwitch = useAccountSwitchPrompt();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const verify = useAction(async (enteredCode: string) => {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.codeIncomplete'));
      return;
    }
    try {
      await verifySignInCode(runtime, { email, code: enteredCode }, confirmAccountSwitch);
    } catch (error) {
      playErrorHaptic();
      setErrorMessage(getErrorMessage(error));
    }
  });

  const resend = useAction(async () => {
    await requestSignInCode(runtime, { email, locale: getCurrentLocale() });
    setCode('');
    setErrorMessage(undefined);
    showToast(t('auth.codeResent'));
  });

  // The input has no `maxLength`, which would cut a pasted code that contains spaces.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) {
      return;
    }
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH) {
      verify.run(digits);
    }
  }

  return (
    <AuthLayout title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })} hasBackButton>
      <FieldFrame label={t('auth.codeLabel')} errorMessage={errorMessage}>
        <TextInputBox
          aria-label={t('auth.codeLabel')}
          value={code}
          onChangeText={handleChangeText}
          hasError={errorMessage !== undefined}
          autoComplete="one-time-code"
          inputMode="numeric"
          autoFocus
          style={styles.codeInput}
          testID="code-input"
        />
      </FieldFrame>
      <PillButton label={t('auth.signIn')} isLoading={verify.isPending} onPress={() => verify.run(code)} />
      <PillButton
        label={t('auth.resendCode')}
        variant="link"
        isLoading={resend.isPending}
        onPress={resend.run}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    minHeight: 64,
    fontFamily: fontFamilies.semibold,
    fontSize: textStyles.title.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacingScale.md,
    textAlign: 'center',
  },
});
