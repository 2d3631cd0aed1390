import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  hasFailedAnswer,
  type InspectionFormOutput,
  type InspectionFormValues,
  passUnansweredItems,
} from '@/src/domain/inspection-form';
import { useLinkedRecords } from '@/src/hooks/useLinks';
import { joinDetails } from '@/src/i18n/format';
import { playSelectionHaptic } from '@/src/services/haptics';
import { spacingScale } from '@/src/theme/tokens';

import { ChecklistRow } from './ChecklistRow';
import { APPEARANCE_BY_RESULT } from '../reminders/status-appearance';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import { FilterChip } from '../ui/FilterChip';
import { RowGroup } from '../ui/RowGroup';

type Props = {
  control: Control<InspectionFormValues, unknown, InspectionFormOutput>;
  title: string;
  targetId: string | null;
};

/** The inspection's heading, the "All in order" shortcut and the checklist. */
export function ChecklistAnswerFields({ control, title, targetId }: Props): ReactElement {
  const { t } = useTranslation();
  const { door, component } = useLinkedRecords({ doorId: targetId, componentId: targetId });
  const { value: answers, onChange } = useController({ control, name: 'answers' }).field;
  const hasFailure = hasFailedAnswer(answers);
  const doorName = door && joinDetails(`${t('terms.entity.door')} ${door.label}`, door.fireRating);

  function answerItem(itemIndex: number, passed: boolean): void {
    playSelectionHaptic();
    const checklist = answers.checklist.map((item, index) =>
      index === itemIndex ? { ...item, passed } : item,
    );
    onChange({ ...answers, checklist });
  }

  function renderAnswerButton(label: string, index: number, passed: boolean): ReactElement {
    const { icon, tone } = APPEARANCE_BY_RESULT[passed ? 'pass' : 'fail'];
    const isSelected = answers.checklist[index]?.passed === passed;
    const value = t(passed ? 'reminders.inspection.itemPassed' : 'reminders.inspection.itemFailed');
    return (
      <CircleButton
        icon={icon}
        label={t('common.labelAndValue', { label, value })}
        color={isSelected ? 'onBright' : 'tertiary'}
        fill={isSelected ? tone : undefined}
        isSelected={isSelected}
        onPress={() => answerItem(index, passed)}
      />
    );
  }

  return (
    <View>
      <AppText variant="overline" color="tertiary" numberOfLines={2}>
        {doorName ?? component?.name ?? t('terms.entity.inspection')}
      </AppText>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {answers.checklist.length > 0 && (
          <FilterChip
            label={t(hasFailure ? 'reminders.inspection.restInOrder' : 'reminders.inspection.allInOrder')}
            icon="check"
            onPress={() => onChange(passUnansweredItems(answers))}
          />
        )}
      </View>
      <RowGroup>
        {answers.checklist.map(({ label }, index) => (
          <ChecklistRow key={index} label={label}>
            {renderAnswerButton(label, index, true)}
            {renderAnswerButton(label, index, false)}
          </ChecklistRow>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
    marginBottom: spacingScale.xs,
  },
  title: { flexShrink: 1, paddingVertical: spacingScale.xs },
});
