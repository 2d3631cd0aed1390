import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotSavedItem } from '@/src/database/repositories/not-saved-items';
import { useDiscardItems, useNotSavedItems, useRetryItems } from '@/src/hooks/useNotSaved';
import { spacingScale } from '@/src/theme/tokens';

import { listItemPhotos } from './item-photos';
import { NotSavedCard } from './NotSavedCard';
import { ShareItemSheet } from './ShareItemSheet';
import { FloatingAction } from '../layout/FloatingAction';
import { navigateBack } from '../layout/navigate-back';
import { PageHeader } from '../layout/PageHeader';
import { RecordList } from '../layout/RecordList';
import { ScreenContainer } from '../layout/ScreenContainer';
import { PhotoViewer } from '../photos/PhotoViewer';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { AppText } from '../ui/AppText';
import { EmptyStateView } from '../ui/EmptyStateView';
import { MenuButton } from '../ui/MenuButton';
import { QueryContent } from '../ui/QueryContent';

export function NotSavedScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotSavedItems();
  const retryItems = useRetryItems();
  const discardItems = useDiscardItems();
  const [sharedItem, setSharedItem] = useState<NotSavedItem | null>(null);
  const [openPhoto, setOpenPhoto] = useState<{ item: NotSavedItem; index: number } | null>(null);
  const items = query.data ?? [];

  return (
    <ScreenContainer testID="not-saved-screen">
      <PageHeader
        title={t('sync.notSaved.title')}
        actions={
          <MenuButton
            title={t('sync.notSaved.title')}
            actions={[
              items.length > 1 && {
                label: t('sync.notSaved.discardAll'),
                icon: 'trash-2',
                isDestructive: true,
                onPress: () => discardItems.run(items),
              },
            ]}
          />
        }
      >
        <SyncStatusLine />
      </PageHeader>
      <QueryContent query={query}>
        {() => (
          <RecordList
            data={items}
            keyExtractor={(item) => item.recordId}
            renderItem={({ item }) => (
              <NotSavedCard
                item={item}
                onShare={() => setSharedItem(item)}
                onOpenPhoto={(index) => setOpenPhoto({ item, index })}
              />
            )}
            header={
              items.length > 0 ? (
                <AppText color="secondary" style={styles.introduction}>
                  {t('sync.notSaved.introduction')}
                </AppText>
              ) : undefined
            }
            emptyState={
              <EmptyStateView
                icon="inbox"
                title={t('sync.notSaved.emptyTitle')}
                message={t('sync.notSaved.emptyMessage')}
                action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
              />
            }
          />
        )}
      </QueryContent>
      {items.length > 1 && (
        <FloatingAction label={t('sync.retryAll')} icon="refresh-cw" onPress={() => retryItems.run(items)} />
      )}
      {sharedItem && <ShareItemSheet item={sharedItem} onClose={() => setSharedItem(null)} />}
      {openPhoto && (
        <PhotoViewer
          photos={listItemPhotos(openPhoto.item)}
          initialIndex={openPhoto.index}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacingScale.lg },
});
