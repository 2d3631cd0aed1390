import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useDiscardPrompt } from '@/src/hooks/useDiscardPrompt';
import { sizeScale, spacingScale } from '@/src/theme/tokens';

import { ActionBar } from '../layout/ActionBar';
import { navigateBack } from '../layout/navigate-back';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { CircleButton } from '../ui/CircleButton';
import { PillButton } from '../ui/PillButton';

/** Keeps the focused field and its error above the action bar. */
const KEYBOARD_OFFSET = sizeScale.control * 2.5;

type Props<Values extends FieldValues, Output> = {
  title: string;
  control: Control<Values, unknown, Output>;
  onSubmit: () => void;
  submitLabel?: string;
  secondaryAction?: { label: string; onPress: () => void };
  /** Unsaved input that the form state does not count as dirty, such as a restored draft. */
  hasOtherChanges?: boolean;
  /** Runs after the user confirms discarding the changes. */
  onDiscard?: () => void;
  children: ReactNode;
};

export function FormScreen<Values extends FieldValues, Output>({
  title,
  control,
  onSubmit,
  submitLabel,
  secondaryAction,
  hasOtherChanges = false,
  onDiscard,
  children,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  useDiscardPrompt((isDirty || hasOtherChanges) && !isSubmitting && !isSubmitSuccessful, onDiscard);

  return (
    <ScreenContainer>
      <PageHeader
        title={title}
        leading={<CircleButton icon="x" label={t('common.close')} onPress={navigateBack} />}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <ActionBar>
        {secondaryAction && <PillButton variant="secondary" {...secondaryAction} />}
        <PillButton label={submitLabel ?? t('common.save')} isLoading={isSubmitting} onPress={onSubmit} />
      </ActionBar>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.page,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.xl,
  },
});
