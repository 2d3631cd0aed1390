import { BottomSheetView, useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_TEXT_LENGTH } from '@/server/src/rules/limits';
import { recordInspection } from '@/src/application/inspections';
import { type InspectionSubject, resolveResult } from '@/src/domain/inspection-form';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useDiscardConfirmation, useDiscardPrompt } from '@/src/hooks/useDiscardPrompt';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useInspectionForm } from '@/src/hooks/useInspectionForm';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRuntime } from '@/src/hooks/useRuntime';
import { spacingScale } from '@/src/theme/tokens';

import { ChecklistAnswerFields } from './ChecklistAnswerFields';
import { InspectionEffectNotice } from './InspectionEffectNotice';
import { ResultField } from './ResultField';
import { PhotoPicker } from '../photos/PhotoPicker';
import { PillButton } from '../ui/PillButton';
import { TextInputBox } from '../ui/TextInputBox';

/** The gap above a `Sheet`, plus its handle. */
const SHEET_TOP_OFFSET = 2 * spacingScale.xl;

export type InspectionSheetHandle = { requestClose: () => Promise<void> };

type Props = { subject: InspectionSubject; onClose: () => void; ref: Ref<InspectionSheetHandle> };

export function InspectionSheetContent({ subject, onClose, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useFeedback();
  const { property } = useCurrentProperty();
  const sheet = useBottomSheet();
  const maxHeight = useSafeAreaFrame().height - useSafeAreaInsets().top - SHEET_TOP_OFFSET;
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  const checklist = subject.checklist.map((label) => ({ label, passed: null }));
  const { control, photoField, submit, discardNewPhotos } = useInspectionForm(
    { answers: { checklist, result: null }, note: '', savedPhotos: [] },
    async (values) => {
      await recordInspection(runtime, property.id, subject, values);
      showToast(
        t(
          values.answers.result === 'fail'
            ? 'reminders.inspection.savedWithTicket'
            : 'reminders.inspection.saved',
        ),
      );
      onClose();
    },
  );
  const { field: noteField } = useController({ control, name: 'note' });
  const isFailed = resolveResult(useWatch({ control, name: 'answers' })) === 'fail';
  const { isDirty, isSubmitting } = useFormState({ control });

  const hasInput = isDirty || photoField.capture.processingCount > 0;
  const confirmDiscard = useDiscardConfirmation();
  // iOS's back gesture can leave the property while the sheet is open.
  useDiscardPrompt(hasInput, discardNewPhotos);
  useImperativeHandle(ref, () => ({
    async requestClose() {
      if (!hasInput || (await confirmDiscard())) {
        discardNewPhotos();
        onClose();
      } else {
        sheet.expand();
      }
    },
  }));

  // Only the checklist scrolls and shrinks, which keeps the note and the button above the keyboard.
  return (
    <BottomSheetView>
      <View
        style={[
          styles.content,
          { maxHeight, paddingBottom: Math.max(bottomInset, keyboardHeight + spacingScale.md) },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={styles.checklist}
        >
          <ChecklistAnswerFields control={control} title={subject.title} targetId={subject.targetId} />
        </ScrollView>
        <ResultField control={control} />
        <View style={styles.noteRow}>
          <View style={styles.noteField}>
            <TextInputBox
              aria-label={t('terms.field.note')}
              placeholder={t('terms.field.note')}
              value={noteField.value}
              onChangeText={noteField.onChange}
              maxLength={MAX_TEXT_LENGTH}
              multiline
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              style={styles.noteInput}
            />
          </View>
          <PhotoPicker {...photoField} isCompact />
        </View>
        {keyboardHeight === 0 && (
          <InspectionEffectNotice isFailed={isFailed} occurrence={subject.occurrence} />
        )}
        <PillButton label={t('reminders.inspection.markDone')} isLoading={isSubmitting} onPress={submit} />
      </View>
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end', gap: 10, paddingHorizontal: spacingScale.page },
  checklist: { flexGrow: 0, flexShrink: 1 },
  noteRow: { flexDirection: 'row', gap: spacingScale.sm },
  noteField: { flex: 1 },
  noteInput: { minHeight: 62, maxHeight: 62 },
});
