import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectionSubject } from '@/src/domain/inspection-form';
import { formatCalendarDate } from '@/src/i18n/format';

import { NoticeBanner } from '../ui/NoticeBanner';

type Props = { isFailed: boolean; occurrence: InspectionSubject['occurrence'] };

/** Says what saving a new inspection will do. */
export function InspectionEffectNotice({ isFailed, occurrence }: Props): ReactElement {
  const { t } = useTranslation();
  const scheduleMessage = occurrence
    ? t('reminders.inspection.nextDue', { date: formatCalendarDate(occurrence.followingDueOn, 'long') })
    : t('reminders.inspection.scheduleUnchanged');

  return isFailed ? (
    <NoticeBanner
      tone="caution"
      icon="info"
      message={`${t('reminders.inspection.opensTicket')} ${scheduleMessage}`}
    />
  ) : (
    <NoticeBanner tone="progress" icon="calendar" message={scheduleMessage} />
  );
}
