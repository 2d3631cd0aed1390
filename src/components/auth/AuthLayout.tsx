import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizeScale, spacingScale } from '@/src/theme/tokens';

import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { AppText } from '../ui/AppText';
import { BrandLogo } from '../ui/BrandLogo';

/** Keeps the button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = sizeScale.control * 2.5;

type Props = { title: string; message: string; hasBackButton?: boolean; children: ReactNode };

export function AuthLayout({ title, message, hasBackButton, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenContainer>
      {hasBackButton ? <PageHeader /> : <View style={{ height: insets.top }} />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacingScale.xl }]}
      >
        <View style={styles.topSpacer} />
        <BrandLogo size={64} />
        <View style={styles.introduction}>
          <AppText variant="overline" color="action">
            {t('common.appName')}
          </AppText>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2} style={styles.title}>
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
        </View>
        <View style={styles.form}>{children}</View>
        <View style={styles.bottomSpacer} />
      </KeyboardAwareScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacingScale.xl, paddingTop: spacingScale.lg },
  topSpacer: { flexGrow: 1, maxHeight: 56 },
  introduction: { gap: spacingScale.md, marginTop: spacingScale.xl, marginBottom: spacingScale.xxl },
  title: { maxWidth: 310 },
  form: { gap: 14 },
  bottomSpacer: { flexGrow: 2 },
});
