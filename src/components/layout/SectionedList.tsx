import type { ReactElement } from 'react';

import { RecordList } from './RecordList';
import { RowGroupItem } from '../ui/RowGroupItem';
import { SectionHeader } from '../ui/SectionHeader';

export type ListSection<Item> = {
  title: string;
  items: readonly Item[];
  /** For a paged list. Defaults to the number of `items`. */
  totalCount?: number;
};

type ListEntry<Item> =
  | { type: 'header'; key: string; title: string; count: number }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

type Props<Item> = {
  sections: readonly ListSection<Item>[];
  renderItem: (item: Item) => ReactElement;
  /** Set when `renderItem` returns a card. Otherwise the rows of a section share one card. */
  hasCardItems?: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
  onEndReached?: () => void;
};

function buildEntries<Item extends { id: string }>({
  title,
  items,
  totalCount = items.length,
}: ListSection<Item>): ListEntry<Item>[] {
  if (items.length === 0) {
    return [];
  }
  return [
    { type: 'header', key: `header:${items[0]?.id}`, title, count: totalCount },
    ...items.map((item, index): ListEntry<Item> => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ];
}

/** A `RecordList` with a header above each section. Empty sections are omitted. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  hasCardItems,
  ...listProps
}: Props<Item>): ReactElement {
  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if (entry.type === 'header') {
      return <SectionHeader title={entry.title} detail={entry.count} />;
    }
    if (hasCardItems) {
      return renderItem(entry.item);
    }
    return (
      <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </RowGroupItem>
    );
  }

  return (
    <RecordList
      data={sections.flatMap(buildEntries)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      {...listProps}
    />
  );
}
