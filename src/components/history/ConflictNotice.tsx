import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDisplayFields } from '@/src/domain/record-fields';
import { useConflictRevisions, useDismissConflicts } from '@/src/hooks/useConflictNotices';
import type { HistoryTarget } from '@/src/hooks/useRecordHistory';

import { ConflictSheet } from './ConflictSheet';
import { NoticeBanner } from '../ui/NoticeBanner';

/** Renders nothing unless the record has a conflict that the user has not dismissed. */
export function ConflictNotice(target: HistoryTarget): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const revisions = useConflictRevisions(target.record.id);
  const dismissConflicts = useDismissConflicts();

  function dismissNotice(): void {
    setIsSheetOpen(false);
    dismissConflicts.run(revisions);
  }

  if (revisions.length === 0) {
    return null;
  }
  const fieldLabels = listDisplayFields(target.entity, target.record)
    .filter((field) => revisions.some((revision) => revision.conflictFields.includes(field)))
    .map((field) => t(`terms.field.${field}`));

  return (
    <>
      <NoticeBanner
        tone="progress"
        icon="git-merge"
        message={t('history.conflict.notice', { fields: fieldLabels.join(', ') })}
        action={{ label: t('history.conflict.view'), onPress: () => setIsSheetOpen(true) }}
        onDismiss={dismissNotice}
      />
      {isSheetOpen && (
        <ConflictSheet
          target={target}
          revisionIds={revisions.map((revision) => revision.id)}
          onDismissConflict={dismissNotice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
