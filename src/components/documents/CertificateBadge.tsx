import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/server/src/rules/calendar-date';
import { getCertificateStatus } from '@/server/src/rules/certificates';

import { StatusBadge } from '../ui/StatusBadge';

type Props = { expiresOn: string | null; today: string };

export function CertificateBadge({ expiresOn, today }: Props): ReactElement {
  const { t } = useTranslation();
  const status = getCertificateStatus(expiresOn, today);

  if (expiresOn === null || status === 'valid') {
    return <StatusBadge tone="positive" icon="check" label={t('documents.valid')} />;
  }
  if (status === 'expired') {
    return <StatusBadge tone="critical" icon="alert-triangle" label={t('documents.expired')} />;
  }
  const dayCount = countDaysBetween(today, expiresOn);
  return (
    <StatusBadge
      tone="caution"
      icon="clock"
      label={dayCount === 0 ? t('documents.lastDay') : t('documents.daysLeft', { count: dayCount })}
    />
  );
}
