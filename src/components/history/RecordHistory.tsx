import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type HistoryTarget, useRecordHistory } from '@/src/hooks/useRecordHistory';

import { HistoryRow } from './HistoryRow';
import { HistorySheet } from './HistorySheet';
import { ErrorStateView } from '../ui/ErrorStateView';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const PREVIEW_ENTRY_COUNT = 3;
/** Above `PREVIEW_ENTRY_COUNT`, because a revision of only hidden fields has no entry. */
const PREVIEW_REVISION_LIMIT = 10;

/** The latest changes to a record, with a link to all of them. */
export function RecordHistory(target: HistoryTarget): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: page, isError, refetch } = useRecordHistory(target, PREVIEW_REVISION_LIMIT);

  if (!page) {
    return isError ? <ErrorStateView onRetry={refetch} /> : null;
  }
  return (
    <Section title={t('history.title')}>
      <RowGroup>
        {page.entries.slice(0, PREVIEW_ENTRY_COUNT).map((entry) => (
          <HistoryRow key={entry.id} target={target} entry={entry} namesById={page.namesById} />
        ))}
        {page.entries.length > PREVIEW_ENTRY_COUNT && (
          <ItemRow title={t('history.showAll')} onPress={() => setIsSheetOpen(true)} />
        )}
      </RowGroup>
      {isSheetOpen && <HistorySheet target={target} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
