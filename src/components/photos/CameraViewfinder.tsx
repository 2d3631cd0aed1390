import { Mutex } from 'async-mutex';
import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/src/hooks/useAction';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import type { CapturedImage } from '@/src/services/gallery';
import { playSelectionHaptic } from '@/src/services/haptics';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { CircleButton } from '../ui/CircleButton';
import { PillButton } from '../ui/PillButton';
import { Touchable } from '../ui/Touchable';

type Props = { onCapture: (image: CapturedImage) => void; onMountError: () => void; onDone: () => void };

export function CameraViewfinder({ onCapture, onMountError, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const cameraRef = useRef<CameraView>(null);
  const [mutex] = useState(() => new Mutex());
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const takePicture = useAction(() =>
    mutex.runExclusive(async () => {
      playSelectionHaptic();
      const picture = await cameraRef.current?.takePictureAsync();
      if (picture) {
        onCapture({ uri: picture.uri, capturedAt: new Date().toISOString() });
      }
    }),
  );

  return (
    <>
      <View style={styles.preview}>
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[styles.controls, { paddingBottom: bottomInset + spacingScale.sm }]}>
        <View style={styles.side}>
          <CircleButton
            icon={isTorchOn ? 'zap' : 'zap-off'}
            label={t('photos.light')}
            color={isTorchOn ? 'action' : 'primary'}
            isLarge
            isSelected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <Touchable
          aria-label={t('photos.take')}
          disabled={!isReady || takePicture.isPending}
          onPress={takePicture.run}
          style={styles.shutterRing}
        >
          <View style={[styles.shutter, (!isReady || takePicture.isPending) && styles.busyShutter]} />
        </Touchable>
        <View style={[styles.side, styles.endSide]}>
          {/* Unmounting the camera would cancel a capture in progress. */}
          <PillButton label={t('common.done')} onPress={() => mutex.runExclusive(onDone)} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radiusScale.summary,
    backgroundColor: colorTokens.card,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacingScale.page,
    paddingHorizontal: spacingScale.page,
  },
  side: { flex: 1, alignItems: 'flex-start' },
  endSide: { alignItems: 'flex-end' },
  shutterRing: {
    padding: spacingScale.xs,
    borderRadius: radiusScale.round,
    borderWidth: 3,
    borderColor: colorTokens.primary,
  },
  shutter: { width: 62, height: 62, borderRadius: radiusScale.round, backgroundColor: colorTokens.primary },
  busyShutter: { backgroundColor: colorTokens.inputBorder },
});
