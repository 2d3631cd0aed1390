import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { sendPhotoMessage } from '@/src/application/messages';
import type { RecordKey } from '@/src/application/records';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useMessageDraft } from '@/src/hooks/useMessages';
import { usePhotoCapture } from '@/src/hooks/usePhotoCapture';
import { useRuntime } from '@/src/hooks/useRuntime';

import { MessageInput } from './MessageInput';
import { CameraOverlay } from '../photos/CameraOverlay';
import { CircleButton } from '../ui/CircleButton';
import { MenuSheet } from '../ui/MenuSheet';

type Props = { ticket: RecordKey };

export function MessageComposer({ ticket }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showError } = useFeedback();
  const draft = useMessageDraft(ticket);
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);
  const capture = usePhotoCapture({
    photoCount: 0,
    maxCount: 1,
    onPhotoAdded: (photo) => sendPhotoMessage(runtime, ticket, photo).catch(showError),
  });

  return (
    <>
      <MessageInput
        text={draft.text}
        leading={
          capture.processingCount > 0 ? (
            <ActivityIndicator aria-label={t('common.loading')} />
          ) : (
            <CircleButton
              icon="camera"
              label={t('tickets.chat.sendPhoto')}
              onPress={() => setIsPhotoMenuOpen(true)}
            />
          )
        }
        submitLabel={t('tickets.chat.send')}
        submitIcon="arrow-up"
        onChangeText={draft.setText}
        onSubmit={draft.send}
      />
      {isPhotoMenuOpen && (
        <MenuSheet
          title={t('tickets.chat.sendPhoto')}
          actions={[
            { label: t('photos.camera'), icon: 'camera', onPress: () => capture.setIsCameraOpen(true) },
            { label: t('photos.gallery'), icon: 'image', onPress: capture.openGallery },
          ]}
          onClose={() => setIsPhotoMenuOpen(false)}
        />
      )}
      {capture.isCameraOpen && <CameraOverlay capture={capture} />}
    </>
  );
}
