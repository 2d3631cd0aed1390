import type { ReactElement, ReactNode } from 'react';

import { useLinkedRecords } from '@/src/hooks/useLinks';
import { joinDetails } from '@/src/i18n/format';

import { RecordLinkRow } from '../records/RecordLinkRow';
import { RowGroup } from '../ui/RowGroup';

type Props = { targetId: string | null; children: ReactNode };

/** A row group that starts with a link to the door or component, unless there is none or it is deleted. */
export function TargetFacts({ targetId, children }: Props): ReactElement {
  const { door, component } = useLinkedRecords({ doorId: targetId, componentId: targetId });
  return (
    <RowGroup>
      {door && (
        <RecordLinkRow
          entity="door"
          record={door}
          title={door.label}
          detail={joinDetails(door.floor, door.room)}
        />
      )}
      {component && (
        <RecordLinkRow
          entity="component"
          record={component}
          title={component.name}
          detail={component.location}
        />
      )}
      {children}
    </RowGroup>
  );
}
