import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketView } from '@/src/database/repositories/tickets';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { formatTimestamp } from '@/src/i18n/format';

import { RecordLinkRow } from '../records/RecordLinkRow';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';

type Props = { ticket: TicketView };

export function TicketFacts({ ticket }: Props): ReactElement {
  const { t } = useTranslation();
  const { scopeId, link, assigneeId, createdBy, createdAt } = ticket;
  const getMemberName = useMemberNames(scopeId);

  function renderMemberRow(userId: string, subtitle: string): ReactElement {
    const name = getMemberName(userId);
    return <ItemRow title={name} subtitle={subtitle} leading={<InitialsAvatar name={name} />} />;
  }

  return (
    <RowGroup>
      {link && (
        <RecordLinkRow
          entity={link.entity}
          record={{ id: link.id, scopeId }}
          title={link.label}
          detail={link.detail ?? undefined}
        />
      )}
      {assigneeId !== null && renderMemberRow(assigneeId, t('terms.field.assigneeId'))}
      {renderMemberRow(createdBy, t('tickets.openedAt', { time: formatTimestamp(createdAt) }))}
    </RowGroup>
  );
}
