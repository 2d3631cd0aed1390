import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GroupedRecord, RecordGroup } from '@/src/database/repositories/record-groups';
import type { GroupPagingState } from '@/src/hooks/useRecordGroups';
import { spacingScale } from '@/src/theme/tokens';

import { GroupedRecordRow } from './GroupedRecordRow';
import { type ListSection, SectionedList } from '../layout/SectionedList';
import { ChipRow } from '../ui/ChipRow';
import { FilterChip } from '../ui/FilterChip';
import { PillButton } from '../ui/PillButton';

type ListItem = GroupedRecord | { id: string; truncatedGroup: RecordGroup };

type Props = { groups: RecordGroup[]; paging: GroupPagingState; emptyState: ReactElement };

/** Previews every group, or lists the selected one in full. */
export function RecordGroupList({ groups, paging, emptyState }: Props): ReactElement {
  const { t } = useTranslation();
  const selectedGroup = groups.find((group) => group.entity === paging.selectedEntity);

  function buildSection(group: RecordGroup): ListSection<ListItem> {
    const { entity, records, totalCount } = group;
    const isTruncated = !selectedGroup && records.length < totalCount;
    return {
      title: t(`search.group.${entity}`),
      items: isTruncated ? [...records, { id: entity, truncatedGroup: group }] : records,
      totalCount,
    };
  }

  function renderItem(item: ListItem): ReactElement {
    if ('entity' in item) {
      return <GroupedRecordRow record={item} />;
    }
    const { entity, totalCount } = item.truncatedGroup;
    return (
      <PillButton
        variant="link"
        label={t('search.showAll', { totalCount })}
        onPress={() => paging.selectEntity(entity)}
      />
    );
  }

  return (
    <>
      {groups.length > 1 && (
        <View style={styles.filters}>
          <ChipRow>
            <FilterChip
              label={t('common.all')}
              isSelected={!selectedGroup}
              onPress={() => paging.selectEntity(null)}
            />
            {groups.map(({ entity }) => (
              <FilterChip
                key={entity}
                label={t(`search.group.${entity}`)}
                isSelected={entity === paging.selectedEntity}
                onPress={() => paging.selectEntity(entity)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <SectionedList
        key={paging.selectedEntity}
        sections={(selectedGroup ? [selectedGroup] : groups).map(buildSection)}
        renderItem={renderItem}
        onEndReached={() => paging.loadMore(selectedGroup?.records.length ?? 0)}
        emptyState={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacingScale.page },
});
