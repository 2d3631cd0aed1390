import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { storeCapturedImage } from '@/src/application/photo-capture';
import type { NewPhoto } from '@/src/domain/new-photo';
import { type CapturedImage, pickGalleryImages } from '@/src/services/gallery';

import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

type PhotoCaptureOptions = {
  photoCount: number;
  maxCount: number;
  onPhotoAdded: (photo: NewPhoto) => void;
  startsWithCamera?: boolean;
};

export type PhotoCapture = {
  maxCount: number;
  /** Images that are still being compressed. */
  processingCount: number;
  remainingCount: number;
  /** While true, the caller renders `CameraOverlay`. */
  isCameraOpen: boolean;
  setIsCameraOpen: (isOpen: boolean) => void;
  openGallery: () => void;
  addImages: (images: CapturedImage[]) => void;
  /** Runs `callback` once every image has reached `onPhotoAdded`, so that a save omits none. */
  runWhenIdle: (callback: () => void) => void;
};

/** Takes images from the camera or the gallery and compresses them one at a time, which bounds memory use. */
export function usePhotoCapture({
  photoCount,
  maxCount,
  onPhotoAdded,
  startsWithCamera = false,
}: PhotoCaptureOptions): PhotoCapture {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showDialog, showError } = useFeedback();
  const [mutex] = useState(() => new Mutex());
  const [processingCount, setProcessingCount] = useState(0);
  const [isCameraOpen, setIsCameraOpen] = useState(startsWithCamera);
  const remainingCount = Math.max(maxCount - photoCount - processingCount, 0);

  async function processImage(image: CapturedImage): Promise<void> {
    setProcessingCount((count) => count + 1);
    try {
      await mutex.runExclusive(async () => onPhotoAdded(await storeCapturedImage(runtime, image)));
    } finally {
      setProcessingCount((count) => count - 1);
    }
  }

  function addImages(images: CapturedImage[]): void {
    if (images.length > remainingCount) {
      void showDialog({
        title: t('photos.limitTitle'),
        message: t('photos.limitMessage', { count: maxCount }),
      });
    }
    Promise.all(images.slice(0, remainingCount).map(processImage)).catch(showError);
  }

  const gallery = useAction(async () => addImages(await pickGalleryImages(remainingCount)));

  return {
    maxCount,
    processingCount,
    remainingCount,
    isCameraOpen,
    setIsCameraOpen,
    addImages,
    openGallery: gallery.run,
    runWhenIdle: (callback) => void mutex.runExclusive(callback),
  };
}
