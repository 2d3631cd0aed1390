import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryTarget } from '@/src/hooks/useRecordHistory';

import { HistorySheet } from '../history/HistorySheet';
import { CircleButton } from '../ui/CircleButton';

/** Takes the place of `RecordHistory` on a screen whose body is a paged list. */
export function HistoryButton(target: HistoryTarget): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <CircleButton icon="clock" label={t('history.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <HistorySheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
