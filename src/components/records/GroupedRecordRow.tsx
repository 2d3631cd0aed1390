import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupedRecord } from '@/src/database/repositories/record-groups';
import { joinDetails } from '@/src/i18n/format';

import { RecordLinkRow } from './RecordLinkRow';
import { DocumentRow } from '../documents/DocumentRow';
import { TicketRow } from '../tickets/TicketRow';

type Props = { record: GroupedRecord };

export function GroupedRecordRow({ record }: Props): ReactElement {
  const { t } = useTranslation();
  switch (record.entity) {
    case 'door':
      return (
        <RecordLinkRow
          isGrouped
          entity="door"
          record={record}
          title={record.label}
          detail={joinDetails(record.floor, record.room, record.fireRating, record.cylinderNo)}
        />
      );
    case 'component':
      return (
        <RecordLinkRow
          isGrouped
          entity="component"
          record={record}
          title={record.name}
          detail={joinDetails(record.kind, record.manufacturer, record.location)}
        />
      );
    case 'measure': {
      const number = record.measureNumber !== null && t('measures.number', { number: record.measureNumber });
      return (
        <RecordLinkRow
          isGrouped
          entity="measure"
          record={record}
          title={record.title}
          detail={joinDetails(number, record.floor, record.room)}
        />
      );
    }
    case 'document':
      return <DocumentRow document={record} />;
    case 'ticket':
      return <TicketRow ticket={record} />;
  }
}
