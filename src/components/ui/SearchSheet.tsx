import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { matchesSearch } from '@/src/domain/search-terms';
import type { ExternalSearch } from '@/src/hooks/useRowLimit';
import { spacingScale } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';

type SearchableItem = { label: string; description?: string };

type Props<Item extends SearchableItem> = {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** When set, `items` are already filtered. */
  externalSearch?: ExternalSearch;
  onClose: () => void;
};

function ItemSeparator(): ReactElement {
  return <Divider bold />;
}

/** Separate from `SearchSheet` so that the input's state is inside the portal; outside it the caret would jump. */
function SearchSheetContent<Item extends SearchableItem>({
  title,
  items,
  renderItem,
  externalSearch,
}: Omit<Props<Item>, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const [searchText, setSearchText] = useState('');
  const reportSearchText = externalSearch?.onChangeText;
  useEffect(() => reportSearchText?.(searchText), [reportSearchText, searchText]);
  useEffect(() => () => reportSearchText?.(''), [reportSearchText]);

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <SearchInput value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        onEndReached={externalSearch?.onEndReached}
        data={
          externalSearch
            ? items
            : items.filter((item) => matchesSearch(`${item.label} ${item.description ?? ''}`, searchText))
        }
        renderItem={({ item }) => renderItem(item)}
        renderScrollComponent={renderScrollComponent}
        ItemSeparatorComponent={ItemSeparator}
        ListEmptyComponent={
          <AppText color="tertiary" isCentered style={styles.empty}>
            {t('common.noMatchTitle')}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacingScale.page,
          paddingBottom: insets.bottom + keyboardHeight,
        }}
      />
    </>
  );
}

export function SearchSheet<Item extends SearchableItem>({
  onClose,
  ...contentProps
}: Props<Item>): ReactElement {
  return (
    <Sheet isFullHeight onClose={onClose}>
      <SearchSheetContent {...contentProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacingScale.md, paddingHorizontal: spacingScale.page, paddingVertical: spacingScale.xs },
  empty: { padding: spacingScale.xxl },
});
