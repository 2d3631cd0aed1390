import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasureDraft } from '@/src/hooks/useMeasureDraft';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { NoticeBanner } from '../ui/NoticeBanner';

type Props = { measureId: string | null; onContinue: () => void };

export function MeasureDraftNotice({ measureId, onContinue }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { data } = useMeasureDraft({ propertyId: property.id, measureId });

  if (!data?.draft) {
    return null;
  }
  return (
    <NoticeBanner
      tone="progress"
      icon="edit-3"
      message={t('measures.draftWaiting')}
      action={{ label: t('measures.continueDraft'), onPress: onContinue }}
    />
  );
}
