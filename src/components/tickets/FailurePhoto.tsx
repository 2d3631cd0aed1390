import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useInspection } from '@/src/hooks/useInspections';
import { useMemberNames } from '@/src/hooks/useMemberships';
import type { PhotoVariant } from '@/src/hooks/usePhotoUri';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { PhotoImage } from '../photos/PhotoImage';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Touchable } from '../ui/Touchable';

type Props = { inspectionId: string; variant: PhotoVariant; style: StyleProp<ViewStyle> };

/** The photo of the failed inspection that opened a ticket. Renders nothing when it has none. */
export function FailurePhoto({ inspectionId, ...imageProps }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const getMemberName = useMemberNames(property.id);
  const photos = useInspection(property.id, inspectionId).data?.photos ?? [];
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [coverPhoto] = photos;

  if (!coverPhoto) {
    return null;
  }
  return (
    <>
      <Touchable aria-label={t('tickets.openFailurePhoto')} onPress={() => setIsViewerOpen(true)}>
        <PhotoImage photo={coverPhoto} {...imageProps} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photos={photos} getAuthorName={getMemberName} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
