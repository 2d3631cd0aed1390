import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type HistoryTarget, useRecordHistory } from '@/src/hooks/useRecordHistory';
import { useRowLimit } from '@/src/hooks/useRowLimit';
import { spacingScale } from '@/src/theme/tokens';

import { HistoryRow } from './HistoryRow';
import { AppText } from '../ui/AppText';
import { QueryContent } from '../ui/QueryContent';
import { RowGroupItem } from '../ui/RowGroupItem';
import { Sheet } from '../ui/Sheet';

type Props = { target: HistoryTarget; onClose: () => void };

export function HistorySheet({ target, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const { limit, loadMore } = useRowLimit();
  const query = useRecordHistory(target, limit);

  return (
    <Sheet isFullHeight onClose={onClose}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {t('history.title')}
      </AppText>
      <QueryContent query={query}>
        {(page) =>
          page && (
            <FlashList
              data={page.entries}
              keyExtractor={(entry) => entry.id}
              renderItem={({ item, index }) => (
                <RowGroupItem isFirst={index === 0} isLast={index === page.entries.length - 1}>
                  <HistoryRow target={target} entry={item} namesById={page.namesById} />
                </RowGroupItem>
              )}
              renderScrollComponent={renderScrollComponent}
              onEndReached={() => loadMore(page.revisionCount)}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={{ paddingHorizontal: spacingScale.page, paddingBottom: insets.bottom }}
            />
          )
        }
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacingScale.page,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.md,
  },
});
