import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { zCodeRequest } from '@/src/api/generated/zod.gen';
import { signInWithPasskey } from '@/src/application/passkeys';
import { requestSignInCode } from '@/src/application/session';
import { useAccountSwitchPrompt } from '@/src/hooks/useAccountSwitchPrompt';
import { useAction } from '@/src/hooks/useAction';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { useSession } from '@/src/hooks/useSession';
import { getCurrentLocale } from '@/src/i18n';
import { getErrorMessage } from '@/src/i18n/error-message';
import { isPasskeySupported } from '@/src/services/passkey-prompt';

import { AuthLayout } from './AuthLayout';
import { EmailField } from '../form/EmailField';
import { AppText } from '../ui/AppText';
import { NoticeBanner } from '../ui/NoticeBanner';
import { PillButton } from '../ui/PillButton';

const emailFormSchema = zCodeRequest.pick({ email: true });

export function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const session = useSession();
  const confirmAccountSwitch = useAccountSwitchPrompt();
  const form = useSchemaForm(emailFormSchema, { email: session.user?.email ?? '' });

  async function requestCode({ email }: { email: string }): Promise<void> {
    try {
      await requestSignInCode(runtime, { email, locale: getCurrentLocale() });
      router.navigate({ pathname: '/sign-in/code', params: { email } });
    } catch (error) {
      form.setError('email', { message: getErrorMessage(error) });
    }
  }
  const submit = useAction(() => form.handleSubmit(requestCode)());
  const passkeySignIn = useAction(() => signInWithPasskey(runtime, confirmAccountSwitch));

  return (
    <AuthLayout title={t('auth.headline')} message={t('auth.introduction')}>
      {session.status === 'expired' && (
        <NoticeBanner tone="progress" icon="info" message={t('auth.sessionExpired')} />
      )}
      <EmailField
        control={form.control}
        name="email"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => submit.run()}
        testID="email-input"
      />
      <PillButton
        label={t('auth.requestCode')}
        trailingIcon="arrow-right"
        isLoading={submit.isPending}
        onPress={submit.run}
        testID="request-code-button"
      />
      {isPasskeySupported() && (
        <PillButton
          label={t('auth.usePasskey')}
          icon="key"
          variant="secondary"
          isLoading={passkeySignIn.isPending}
          onPress={passkeySignIn.run}
        />
      )}
      <AppText variant="caption" color="tertiary" isCentered>
        {t('auth.newAccountHint')}
      </AppText>
    </AuthLayout>
  );
}
