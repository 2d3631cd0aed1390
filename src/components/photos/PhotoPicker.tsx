import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useFeedback } from '@/src/hooks/useFeedback';
import type { PhotoCapture } from '@/src/hooks/usePhotoCapture';
import { type DisplayPhoto, getPhotoKey } from '@/src/hooks/usePhotoUri';
import { colorTokens, getTint, radiusScale, spacingScale } from '@/src/theme/tokens';

import { CameraOverlay } from './CameraOverlay';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

type Props = {
  photos: DisplayPhoto[];
  capture: PhotoCapture;
  onRemove: (photo: DisplayPhoto) => void;
  /** Omits the heading, and takes only the width of its tiles. */
  isCompact?: boolean;
};

/** The photo field of a form: camera, gallery, and the photos so far. */
export function PhotoPicker({ photos, capture, onRemove, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  async function confirmRemoval(photo: DisplayPhoto): Promise<void> {
    const isConfirmed = await showDialog({
      title: t('photos.removeTitle'),
      message: t('file' in photo ? 'photos.removeNewMessage' : 'photos.removeSavedMessage'),
      confirmLabel: t('photos.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setViewerIndex(null);
      onRemove(photo);
    }
  }

  const cellStyle = [styles.cell, isCompact && styles.compactCell];
  const content = (
    <>
      <View style={styles.grid}>
        {capture.remainingCount > 0 && (
          <>
            <Touchable onPress={() => capture.setIsCameraOpen(true)} style={cellStyle}>
              <View style={[styles.tile, styles.centered, styles.cameraTile]}>
                <Icon name="camera" color="action" />
                <AppText variant="badge" color="action" numberOfLines={1} adjustsFontSizeToFit>
                  {t('photos.camera')}
                </AppText>
              </View>
            </Touchable>
            <Touchable onPress={capture.openGallery} style={cellStyle}>
              <View style={[styles.tile, styles.centered]}>
                <Icon name="image" color="secondary" />
                <AppText variant="badge" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
                  {t('photos.gallery')}
                </AppText>
              </View>
            </Touchable>
          </>
        )}
        {photos.map((photo, index) => (
          <Touchable
            key={getPhotoKey(photo)}
            aria-label={t('photos.open', { number: index + 1 })}
            onPress={() => setViewerIndex(index)}
            style={cellStyle}
          >
            <PhotoImage photo={photo} style={styles.tile} />
          </Touchable>
        ))}
        {Array.from({ length: capture.processingCount }, (_, index) => (
          <View key={index} style={cellStyle}>
            <ActivityIndicator aria-label={t('common.loading')} style={styles.tile} />
          </View>
        ))}
      </View>
      {capture.isCameraOpen && <CameraOverlay capture={capture} />}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          renderActions={(photo) => (
            <CircleButton
              icon="trash-2"
              color="critical"
              label={t('photos.remove')}
              onPress={() => confirmRemoval(photo)}
            />
          )}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );

  return isCompact ? (
    content
  ) : (
    <Section
      title={t('photos.title')}
      detail={t('common.countOfTotal', { current: photos.length, total: capture.maxCount })}
    >
      {content}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacingScale.xs },
  cell: { width: '25%', height: 96, padding: spacingScale.xs },
  compactCell: { width: 76, height: 72 },
  tile: { flex: 1, borderRadius: radiusScale.input, backgroundColor: colorTokens.raised },
  centered: { alignItems: 'center', justifyContent: 'center', gap: 6 },
  cameraTile: { backgroundColor: getTint(colorTokens.action) },
});
