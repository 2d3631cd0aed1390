import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhotoRow } from '@/src/database/repositories/photos';
import { colorTokens, getTint, spacingScale } from '@/src/theme/tokens';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';
import { StatusBadge } from '../ui/StatusBadge';
import { Touchable } from '../ui/Touchable';

const HEIGHT_TO_WIDTH_RATIO = 0.82;

type Props = {
  photos: PhotoRow[];
  getAuthorName: (userId: string) => string;
  /** Shown over the lower edge, opposite the counter. */
  badges: ReactElement;
};

/** Full-width photos at the top of a record's screen. */
export function PhotoCarousel({ photos, getAuthorName, badges }: Props): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <View>
      <FlatList
        data={photos}
        horizontal
        pagingEnabled
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('photos.open', { number: index + 1 })}
            onPress={() => setViewerIndex(index)}
          >
            <PhotoImage
              photo={item}
              variant="original"
              style={{ width, height: width * HEIGHT_TO_WIDTH_RATIO }}
            />
          </Touchable>
        )}
      />
      <LinearGradient
        colors={[getTint(colorTokens.page, 0), getTint(colorTokens.page, 0.82), colorTokens.page]}
        locations={[0, 0.62, 1]}
        style={styles.footer}
      >
        {badges}
        <StatusBadge
          icon="image"
          label={t('common.countOfTotal', {
            current: Math.min(pageIndex + 1, photos.length),
            total: photos.length,
          })}
        />
      </LinearGradient>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          getAuthorName={getAuthorName}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacingScale.sm,
    paddingTop: 72,
    paddingBottom: spacingScale.sm,
    paddingHorizontal: spacingScale.page,
    pointerEvents: 'none',
  },
});
