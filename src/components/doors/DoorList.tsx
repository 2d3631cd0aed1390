import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { isManagerRole } from '@/server/src/rules/permissions';
import type { DoorFilter } from '@/src/database/repositories/doors';
import type { CreateAction } from '@/src/hooks/useCreateAction';
import { useDoors } from '@/src/hooks/useDoors';
import { useDoorSelection } from '@/src/hooks/useDoorSelection';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRowLimit } from '@/src/hooks/useRowLimit';

import { DoorCountHeader } from './DoorCountHeader';
import { DoorRow } from './DoorRow';
import { DoorSelectionBar } from './DoorSelectionBar';
import { FloatingAction } from '../layout/FloatingAction';
import { RecordList } from '../layout/RecordList';
import { QueryContent } from '../ui/QueryContent';
import { RowGroupItem } from '../ui/RowGroupItem';

type Props = {
  filter: DoorFilter;
  header?: ReactElement;
  emptyState: ReactElement;
  createAction?: CreateAction;
};

/** A paged list in which managers can select doors and change them together. */
export function DoorList({ filter, header, emptyState, createAction }: Props): ReactElement {
  const { property, actor } = useCurrentProperty();
  const isFocused = useIsFocused();
  const { limit, loadMore } = useRowLimit();
  const query = useDoors(property.id, filter, limit);
  const doorSelection = useDoorSelection(property.id, filter);
  const selection = isManagerRole(actor.role) ? doorSelection : undefined;
  const selectedIds = selection?.selectedIds;

  return (
    <QueryContent query={query}>
      {({ doors, totalCount }) => (
        <>
          <RecordList
            key={JSON.stringify(filter)}
            data={doors}
            keyExtractor={(door) => door.id}
            renderItem={({ item, index }) => (
              <RowGroupItem isFirst={index === 0} isLast={index === doors.length - 1}>
                <DoorRow door={item} selection={selection} />
              </RowGroupItem>
            )}
            onEndReached={() => loadMore(doors.length)}
            header={
              <>
                {header}
                {totalCount > 0 && <DoorCountHeader doorCount={totalCount} selection={selection} />}
              </>
            }
            emptyState={emptyState}
          />
          {selectedIds && isFocused && (
            <DoorSelectionBar doorIds={[...selectedIds]} onClose={doorSelection.endSelection} />
          )}
          {!selectedIds && totalCount > 0 && createAction && <FloatingAction {...createAction} />}
        </>
      )}
    </QueryContent>
  );
}
