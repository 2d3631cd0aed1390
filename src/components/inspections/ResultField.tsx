import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INSPECTION_RESULTS } from '@/server/src/rules/enums';
import {
  hasFailedAnswer,
  type InspectionAnswers,
  type InspectionFormOutput,
  type InspectionFormValues,
  passUnansweredItems,
  resolveResult,
} from '@/src/domain/inspection-form';
import { useFeedback } from '@/src/hooks/useFeedback';

import { APPEARANCE_BY_RESULT } from '../reminders/status-appearance';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';

type Props = { control: Control<InspectionFormValues, unknown, InspectionFormOutput> };

export function ResultField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const {
    field: { value: answers, onChange },
    fieldState,
  } = useController({ control, name: 'answers' });
  const hasUnansweredItem = answers.checklist.some((item) => item.passed === null);

  function chooseResult(result: InspectionAnswers['result']): void {
    if (result === 'fail') {
      onChange({ ...answers, result });
    } else if (hasFailedAnswer(answers)) {
      showToast(t('reminders.inspection.failedItemRule'));
    } else {
      onChange(passUnansweredItems({ ...answers, result }));
    }
  }

  return (
    <>
      <SegmentedControl
        label={t('terms.field.result')}
        segments={INSPECTION_RESULTS.map((value) => ({
          value,
          label: t(`terms.inspectionResult.${value}`),
          tone: APPEARANCE_BY_RESULT[value].tone,
        }))}
        value={resolveResult(answers)}
        onChange={chooseResult}
      />
      {fieldState.invalid && (
        <AppText role="alert" variant="caption" color="critical">
          {t(
            hasUnansweredItem ? 'reminders.inspection.unansweredItems' : 'reminders.inspection.missingResult',
          )}
        </AppText>
      )}
    </>
  );
}
