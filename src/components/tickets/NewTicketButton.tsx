import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLinkedTicketCreatePath, type TicketLinkType } from '@/src/domain/tickets';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { PillButton } from '../ui/PillButton';

type Props = { linkedType: TicketLinkType; linkedId: string };

/** Opens the ticket form with its link filled in. The caller checks that the role may create tickets. */
export function NewTicketButton({ linkedType, linkedId }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  return (
    <PillButton
      label={t('tickets.create')}
      variant="secondary"
      onPress={() => router.navigate(getLinkedTicketCreatePath(property.id, linkedType, linkedId))}
    />
  );
}
