import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoorFilter } from '@/src/database/repositories/doors';
import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useDoorCount } from '@/src/hooks/useDoors';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { spacingScale } from '@/src/theme/tokens';

import { DoorFilters } from './DoorFilters';
import { DoorList } from './DoorList';
import { NoDoorsView } from './NoDoorsView';
import { NoMatchView } from '../ui/NoMatchView';
import { QueryContent } from '../ui/QueryContent';
import { SearchInput } from '../ui/SearchInput';

export function DoorsSegment(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const [filter, setFilter] = useState<DoorFilter>({});
  const countQuery = useDoorCount(property.id, {});
  const createAction = useCreateAction('door', t('doors.create'));

  return (
    <QueryContent query={countQuery}>
      {(doorCount) =>
        doorCount === 0 ? (
          <DoorList filter={{}} emptyState={<NoDoorsView />} />
        ) : (
          <>
            <View style={styles.search}>
              <SearchInput
                value={filter.searchText ?? ''}
                placeholder={t('doors.searchPlaceholder')}
                onChangeText={(searchText) => setFilter({ ...filter, searchText })}
              />
            </View>
            <DoorList
              filter={filter}
              header={<DoorFilters filter={filter} onChange={setFilter} />}
              emptyState={<NoMatchView onClearFilters={() => setFilter({})} />}
              createAction={createAction}
            />
          </>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacingScale.page, paddingVertical: spacingScale.xs },
});
