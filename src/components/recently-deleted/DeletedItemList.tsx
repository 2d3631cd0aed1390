import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { groupByKey } from '@/server/src/rules/group-by';
import type { DeletedItem } from '@/src/database/repositories/deleted-records';
import { useToday } from '@/src/hooks/useToday';
import { formatRelativeDay } from '@/src/i18n/format';
import { spacingScale } from '@/src/theme/tokens';

import { DeletedItemRow } from './DeletedItemRow';
import { navigateBack } from '../layout/navigate-back';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { type ListSection, SectionedList } from '../layout/SectionedList';
import { AppText } from '../ui/AppText';
import { EmptyStateView } from '../ui/EmptyStateView';
import { QueryContent } from '../ui/QueryContent';

type Props = {
  query: UseQueryResult<DeletedItem[]>;
  introduction: string;
  canRestoreItem: (item: DeletedItem) => boolean;
  onEndReached?: (itemCount: number) => void;
};

function groupByDeletionDay(deletedItems: DeletedItem[]): ListSection<DeletedItem>[] {
  const itemsByDay = groupByKey(deletedItems, (item) => formatRelativeDay(item.deletedAt));
  return [...itemsByDay].map(([title, items]) => ({ title, items }));
}

/** The "Recently deleted" screen, for a property's records or for properties. */
export function DeletedItemList({ query, introduction, canRestoreItem, onEndReached }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ScreenContainer>
      <PageHeader title={t('history.deleted.title')} />
      <QueryContent query={query}>
        {(items) => (
          <SectionedList
            sections={groupByDeletionDay(items)}
            renderItem={(item) => (
              <DeletedItemRow item={item} today={today} canRestore={canRestoreItem(item)} />
            )}
            onEndReached={() => onEndReached?.(items.length)}
            header={
              items.length > 0 ? (
                <AppText color="secondary" style={styles.introduction}>
                  {introduction}
                </AppText>
              ) : undefined
            }
            emptyState={
              <EmptyStateView
                icon="trash-2"
                title={t('history.deleted.emptyTitle')}
                message={introduction}
                action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
              />
            }
          />
        )}
      </QueryContent>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacingScale.sm },
});
