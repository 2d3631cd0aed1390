import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParticipantView } from '@/src/hooks/useCall';
import { joinDetails } from '@/src/i18n/format';

import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';

type Props = { participants: ParticipantView[]; onClose: () => void };

export function ParticipantSheet({ participants, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <SheetContent title={t('calls.participants')}>
        <RowGroup>
          {participants.map(({ id, name, isOwn, isMuted, status }) => (
            <ItemRow
              key={id}
              title={name}
              subtitle={joinDetails(
                isOwn ? t('tickets.you') : t(`calls.peerStatus.${status}`),
                isMuted && t('calls.muted'),
              )}
              leading={<InitialsAvatar name={name} />}
              trailing={<Icon name={isMuted ? 'mic-off' : 'mic'} color={isMuted ? 'critical' : 'positive'} />}
            />
          ))}
        </RowGroup>
      </SheetContent>
    </Sheet>
  );
}
