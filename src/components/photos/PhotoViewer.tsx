import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { useBottomInset } from '@/src/hooks/useBottomInset';
import { type DisplayPhoto, getPhotoKey } from '@/src/hooks/usePhotoUri';
import { formatTimestamp, joinDetails } from '@/src/i18n/format';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { PhotoImage } from './PhotoImage';
import { FullScreenOverlay } from '../layout/FullScreenOverlay';
import { PageHeader } from '../layout/PageHeader';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';

type Props = {
  photos: DisplayPhoto[];
  initialIndex?: number;
  getAuthorName?: (userId: string) => string;
  renderActions?: (photo: DisplayPhoto) => ReactNode;
  onClose: () => void;
};

/** Pinch or double-tap to zoom, swipe for the next photo. */
export function PhotoViewer({
  photos,
  initialIndex = 0,
  getAuthorName,
  renderActions,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const bottomInset = useBottomInset();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];

  return (
    <FullScreenOverlay onClose={onClose}>
      <Gallery
        data={photos}
        initialIndex={initialIndex}
        windowSize={3}
        keyExtractor={getPhotoKey}
        onIndexChange={setIndex}
        renderItem={(item) => (
          <PhotoImage
            photo={item}
            variant="original"
            contentFit="contain"
            style={fitContainer(item.width / item.height, windowSize)}
          />
        )}
      />
      <View style={[styles.bar, styles.topBar]}>
        <PageHeader
          title={t('common.countOfTotal', { current: index + 1, total: photos.length })}
          leading={<CircleButton icon="x" label={t('common.close')} onPress={onClose} />}
          actions={photo && renderActions?.(photo)}
        />
      </View>
      {photo && (
        <View style={[styles.bar, styles.bottomBar, { paddingBottom: bottomInset }]}>
          <AppText variant="caption" color="secondary" isCentered>
            {joinDetails(
              'authorId' in photo && getAuthorName?.(photo.authorId),
              formatTimestamp(photo.capturedAt),
            )}
          </AppText>
        </View>
      )}
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: colorTokens.scrim },
  topBar: { top: 0 },
  bottomBar: { bottom: 0, paddingTop: spacingScale.md, paddingHorizontal: spacingScale.page },
});
