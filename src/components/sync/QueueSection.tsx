import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

type Props = { title: string; totalCount: number; children: ReactElement[] };

/** The first rows of a queue and the number of the others. Renders nothing for an empty queue. */
export function QueueSection({ title, totalCount, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const hiddenCount = totalCount - children.length;
  if (children.length === 0) {
    return null;
  }
  return (
    <Section title={title} detail={totalCount}>
      <RowGroup>
        {children}
        {hiddenCount > 0 && <ItemRow title={t('sync.more', { count: hiddenCount })} titleColor="tertiary" />}
      </RowGroup>
    </Section>
  );
}
