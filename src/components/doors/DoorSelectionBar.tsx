import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateDoors } from '@/src/application/doors';
import { useAction } from '@/src/hooks/useAction';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRuntime } from '@/src/hooks/useRuntime';
import { playSuccessHaptic } from '@/src/services/haptics';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { type DoorChange, DoorChangeSheets, type DoorChangeStep } from './DoorChangeSheets';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import { PillButton } from '../ui/PillButton';

type Props = { doorIds: readonly string[]; onClose: () => void };

export function DoorSelectionBar({ doorIds, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const bottomInset = useBottomInset();
  const { showDialog, showToast } = useFeedback();
  const { property } = useCurrentProperty();
  const [step, setStep] = useState<DoorChangeStep | null>(null);
  const count = doorIds.length;
  useBackButton(onClose);

  const applyChange = useAction(async ({ values, summary }: DoorChange) => {
    const isConfirmed = await showDialog({
      title: t('doors.selection.confirmTitle', { count }),
      message: summary,
      confirmLabel: t('doors.selection.apply'),
    });
    if (isConfirmed) {
      await updateDoors(runtime, property.id, doorIds, values);
      playSuccessHaptic();
      showToast(t('doors.selection.changed', { count }));
      onClose();
    }
  });

  return (
    <View style={[styles.bar, { bottom: bottomInset + spacingScale.sm }]}>
      <CircleButton icon="x" label={t('doors.selection.end')} onPress={onClose} />
      <AppText variant="bodyStrong" aria-live="polite" style={styles.count}>
        {t('doors.selection.count', { count })}
      </AppText>
      {count > 0 && (
        <PillButton
          label={t('doors.selection.change')}
          icon="edit-2"
          isCompact
          isLoading={applyChange.isPending}
          onPress={() => setStep({ name: 'menu' })}
        />
      )}
      <DoorChangeSheets step={step} onStepChange={setStep} onComplete={applyChange.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacingScale.md,
    right: spacingScale.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: 6,
    borderRadius: radiusScale.round,
    borderWidth: 1,
    borderColor: colorTokens.controlBorder,
    backgroundColor: colorTokens.raised,
    boxShadow: `0 6px 24px ${colorTokens.scrim}`,
  },
  count: { flex: 1 },
});
