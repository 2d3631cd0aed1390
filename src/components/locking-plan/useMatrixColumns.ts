import { useMemo, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { KeyGroupRow } from '@/src/database/repositories/key-groups';

export const COLUMN_WIDTH = 46;
const MIN_PINNED_WIDTH = 108;
const END_PADDING = 6;
/** Columns that stay mounted on each side of the visible ones. */
const OVERSCAN_COLUMN_COUNT = 3;

export type MatrixColumns = {
  /** The width of the door column. */
  pinnedWidth: number;
  scrollOffset: Animated.Value;
  /** The key groups in and near the viewport, with their offset from the left edge of the matrix. */
  mountedColumns: { keyGroup: KeyGroupRow; left: number }[];
};

type MatrixScrolling = {
  columns: MatrixColumns;
  contentWidth: number;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Virtualizes the columns of the locking plan, as FlashList does its rows. */
export function useMatrixColumns(keyGroups: readonly KeyGroupRow[], viewportWidth: number): MatrixScrolling {
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [scrolledColumnCount, setScrolledColumnCount] = useState(0);

  const handleScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) =>
          setScrolledColumnCount(Math.round(nativeEvent.contentOffset.x / COLUMN_WIDTH)),
      }),
    [scrollOffset],
  );

  const scrollingWidth = keyGroups.length * COLUMN_WIDTH + END_PADDING;
  const pinnedWidth = Math.max(MIN_PINNED_WIDTH, viewportWidth - scrollingWidth);
  const mountedCount = Math.ceil((viewportWidth - pinnedWidth) / COLUMN_WIDTH) + 2 * OVERSCAN_COLUMN_COUNT;
  const startIndex = Math.max(
    0,
    Math.min(scrolledColumnCount - OVERSCAN_COLUMN_COUNT, keyGroups.length - mountedCount),
  );

  const columns = useMemo(() => {
    const mountedColumns = keyGroups
      .map((keyGroup, index) => ({ keyGroup, left: pinnedWidth + index * COLUMN_WIDTH }))
      .slice(startIndex, startIndex + mountedCount);
    return { pinnedWidth, scrollOffset, mountedColumns };
  }, [keyGroups, pinnedWidth, scrollOffset, startIndex, mountedCount]);

  return { columns, contentWidth: pinnedWidth + scrollingWidth, handleScroll };
}
