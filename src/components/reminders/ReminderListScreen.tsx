import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { groupByKey } from '@/server/src/rules/group-by';
import { canCreateRecord } from '@/server/src/rules/permissions';
import type { ReminderDetails } from '@/src/database/repositories/reminders';
import { getReminderStatus } from '@/src/domain/reminder-status';
import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { type ReminderPage, useReminders } from '@/src/hooks/useReminders';
import { useRowLimit } from '@/src/hooks/useRowLimit';

import { NotificationPrompt } from './NotificationPrompt';
import { OnTimeCard } from './OnTimeCard';
import { ReminderCard } from './ReminderCard';
import { FloatingAction } from '../layout/FloatingAction';
import { PageTitle } from '../layout/PageTitle';
import { type ListSection, SectionedList } from '../layout/SectionedList';
import { EmptyStateView } from '../ui/EmptyStateView';
import { FilterChip } from '../ui/FilterChip';
import { NoMatchView } from '../ui/NoMatchView';
import { QueryContent } from '../ui/QueryContent';

export function ReminderListScreen(): ReactElement {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const [isFiltered, setIsFiltered] = useState(false);
  const { limit, loadMore } = useRowLimit();
  const query = useReminders(
    { propertyIds: [property.id], assigneeId: isFiltered ? actor.userId : undefined },
    limit,
  );
  const hasReminders = isFiltered || query.isPlaceholderData || Boolean(query.data?.reminders.length);
  const createAction = useCreateAction('reminder', t('reminders.create'));

  function buildSections({ reminders, counts, today }: ReminderPage): ListSection<ReminderDetails>[] {
    const remindersByStatus = groupByKey(reminders, (reminder) => getReminderStatus(reminder, today));
    return [...remindersByStatus].map(([status, items]) => ({
      title: t(`reminders.status.${status}`),
      items,
      totalCount: counts[status],
    }));
  }

  const emptyState = hasReminders ? (
    <NoMatchView onClearFilters={() => setIsFiltered(false)} />
  ) : (
    <EmptyStateView
      icon="bell"
      title={t('reminders.emptyTitle')}
      message={t(createAction ? 'reminders.emptyMessage' : 'reminders.emptyReadOnlyMessage')}
      action={createAction}
    />
  );
  const filterChip = (
    <FilterChip
      label={t('reminders.assignedToMe')}
      icon="user"
      isSelected={isFiltered}
      onPress={() => setIsFiltered(!isFiltered)}
    />
  );

  return (
    <>
      <PageTitle
        title={t('terms.tab.reminders')}
        action={hasReminders && actor.role !== 'viewer' && filterChip}
      >
        {hasReminders && canCreateRecord(actor, 'inspection') && <NotificationPrompt />}
      </PageTitle>
      <QueryContent query={query}>
        {(page) => (
          <SectionedList
            key={String(isFiltered)}
            sections={buildSections(page)}
            hasCardItems
            renderItem={(reminder) => <ReminderCard reminder={reminder} today={page.today} />}
            onEndReached={() => loadMore(page.reminders.length)}
            header={<OnTimeCard counts={page.counts} />}
            emptyState={emptyState}
          />
        )}
      </QueryContent>
      {hasReminders && createAction && <FloatingAction {...createAction} />}
    </>
  );
}
