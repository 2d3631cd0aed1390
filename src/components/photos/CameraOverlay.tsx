import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAction } from '@/src/hooks/useAction';
import { useCallCameraSuspension } from '@/src/hooks/useCall';
import { useCameraPermission } from '@/src/hooks/useCameraPermission';
import type { PhotoCapture } from '@/src/hooks/usePhotoCapture';
import type { CapturedImage } from '@/src/services/gallery';

import { CameraViewfinder } from './CameraViewfinder';
import { ActionBar } from '../layout/ActionBar';
import { FullScreenOverlay } from '../layout/FullScreenOverlay';
import { PageHeader } from '../layout/PageHeader';
import { CircleButton } from '../ui/CircleButton';
import { EmptyStateView } from '../ui/EmptyStateView';
import { PillButton } from '../ui/PillButton';
import { StatusBadge } from '../ui/StatusBadge';

type Props = {
  capture: Pick<
    PhotoCapture,
    'maxCount' | 'remainingCount' | 'setIsCameraOpen' | 'addImages' | 'openGallery'
  >;
};

/** Stays open for several photos, and closes at the limit. */
export function CameraOverlay({ capture }: Props): ReactElement {
  const { maxCount, remainingCount } = capture;
  const { t } = useTranslation();
  const isGranted = useCameraPermission();
  const [hasMountError, setHasMountError] = useState(false);
  const openSettings = useAction(() => Linking.openSettings());
  useCallCameraSuspension();

  function closeCamera(): void {
    capture.setIsCameraOpen(false);
  }

  function handleCapture(image: CapturedImage): void {
    capture.addImages([image]);
    if (remainingCount <= 1) {
      closeCamera();
    }
  }

  function switchToGallery(): void {
    closeCamera();
    capture.openGallery();
  }

  return (
    <FullScreenOverlay onClose={closeCamera}>
      <PageHeader
        title={t('photos.camera')}
        leading={<CircleButton icon="x" label={t('common.close')} onPress={closeCamera} />}
        actions={
          maxCount > 1 && (
            <StatusBadge
              icon="image"
              label={t('common.countOfTotal', { current: maxCount - remainingCount, total: maxCount })}
            />
          )
        }
      />
      {isGranted && !hasMountError && (
        <CameraViewfinder
          onCapture={handleCapture}
          onMountError={() => setHasMountError(true)}
          onDone={closeCamera}
        />
      )}
      {(isGranted === false || hasMountError) && (
        <>
          <EmptyStateView
            icon="camera-off"
            title={t(hasMountError ? 'photos.cameraFailedTitle' : 'photos.cameraDeniedTitle')}
            message={t(hasMountError ? 'photos.cameraFailedMessage' : 'photos.cameraDeniedMessage')}
          />
          <ActionBar>
            {!hasMountError && (
              <PillButton label={t('common.openSettings')} variant="secondary" onPress={openSettings.run} />
            )}
            <PillButton label={t('photos.pickFromGallery')} onPress={switchToGallery} />
          </ActionBar>
        </>
      )}
    </FullScreenOverlay>
  );
}
