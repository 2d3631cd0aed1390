import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type HistoryTarget, useRecordHistory } from '@/src/hooks/useRecordHistory';

import { HistoryRow } from './HistoryRow';
import { AppText } from '../ui/AppText';
import { PillButton } from '../ui/PillButton';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';

/** A conflict can be anywhere in the history. */
const REVISION_LIMIT = Number.MAX_SAFE_INTEGER;

type Props = {
  target: HistoryTarget;
  revisionIds: string[];
  onDismissConflict: () => void;
  onClose: () => void;
};

/** Shows both values of each conflicting field. */
export function ConflictSheet({ target, revisionIds, onDismissConflict, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: page } = useRecordHistory(target, REVISION_LIMIT);

  return (
    <Sheet onClose={onClose}>
      <SheetContent title={t('history.conflict.title')}>
        <AppText color="secondary">{t('history.conflict.explanation')}</AppText>
        <RowGroup>
          {page?.entries
            .filter(
              (entry) => entry.type === 'field' && entry.isConflict && revisionIds.includes(entry.changeId),
            )
            .map((entry) => (
              <HistoryRow key={entry.id} target={target} entry={entry} namesById={page.namesById} />
            ))}
        </RowGroup>
        <PillButton label={t('history.conflict.markReviewed')} icon="check" onPress={onDismissConflict} />
      </SheetContent>
    </Sheet>
  );
}
