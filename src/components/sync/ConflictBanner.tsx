import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConflictedRecord } from '@/src/database/repositories/conflicted-records';
import { useDismissConflicts } from '@/src/hooks/useConflictNotices';
import { formatRecordName } from '@/src/i18n/format-record';

import { NoticeBanner } from '../ui/NoticeBanner';

type Props = { conflict: ConflictedRecord; totalCount: number };

/** Leads to one record with a conflict. Dismissing it brings up the next. */
export function ConflictBanner({ conflict, totalCount }: Props): ReactElement {
  const { t } = useTranslation();
  const dismissConflicts = useDismissConflicts();
  const { entity, record, revisions, path } = conflict;

  return (
    <NoticeBanner
      tone="progress"
      icon="git-merge"
      message={t('history.conflict.banner', { count: totalCount, name: formatRecordName(entity, record) })}
      action={path ? { label: t('history.conflict.view'), onPress: () => router.navigate(path) } : undefined}
      onDismiss={() => dismissConflicts.run(revisions)}
    />
  );
}
