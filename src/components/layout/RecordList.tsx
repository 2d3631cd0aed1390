import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useManualSync } from '@/src/hooks/useSyncStatus';
import { colorTokens, sizeScale, spacingScale } from '@/src/theme/tokens';

type Props<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached' | 'extraData'
> & {
  data: readonly Item[];
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
};

/** A virtualized list with pull to refresh. Its end clears the tab bar and the floating action. */
export function RecordList<Item>({ header, footer, emptyState, ...listProps }: Props<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const manualSync = useManualSync();
  const refreshControl = (
    <RefreshControl
      refreshing={manualSync.isPending}
      onRefresh={manualSync.run}
      tintColor={colorTokens.action}
      colors={[colorTokens.action]}
      progressBackgroundColor={colorTokens.raised}
    />
  );

  if (listProps.data.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.empty, { paddingBottom: bottomInset }]}
      >
        {header}
        {emptyState}
        {footer}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: bottomInset + sizeScale.control + spacingScale.lg,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacingScale.page, paddingTop: spacingScale.xs },
  empty: { flexGrow: 1 },
});
