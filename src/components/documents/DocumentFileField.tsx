import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { MAX_UPLOAD_BYTES } from '@/server/src/rules/limits';
import type { DocumentFilePicker } from '@/src/hooks/useDocumentFilePicker';
import { formatFileSize } from '@/src/i18n/format';
import { radiusScale, sizeScale, spacingScale } from '@/src/theme/tokens';

import { formatFileSummary } from './document-labels';
import { FileSourceButton } from './FileSourceButton';
import { FieldFrame } from '../form/FieldFrame';
import { CameraOverlay } from '../photos/CameraOverlay';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';

type Props = { picker: DocumentFilePicker; isMissing: boolean };

export function DocumentFileField({ picker, isMissing }: Props): ReactElement {
  const { selection, rejection, isBusy, openFiles, openGallery, addImages } = picker;
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const maxSize = formatFileSize(MAX_UPLOAD_BYTES);

  function getErrorText(): string | undefined {
    if (rejection) {
      return t(`documents.rejection.${rejection.reason}`, {
        size: formatFileSize(rejection.sizeBytes),
        maxSize,
      });
    }
    return isMissing ? t('documents.fileRequired') : undefined;
  }

  return (
    <FieldFrame
      label={t('documents.file')}
      hint={selection ? undefined : t('documents.fileHint', { maxSize })}
      errorMessage={getErrorText()}
    >
      <View style={styles.sources}>
        <FileSourceButton
          icon="folder"
          label={t('documents.files')}
          isPrimary={!selection}
          onPress={openFiles}
        />
        <FileSourceButton icon="image" label={t('photos.gallery')} onPress={openGallery} />
        <FileSourceButton icon="camera" label={t('photos.camera')} onPress={() => setIsCameraOpen(true)} />
      </View>
      <RowGroup>
        {isBusy && (
          <ItemRow title={t('documents.preparing')} leading={<ActivityIndicator style={styles.tile} />} />
        )}
        {!isBusy && selection && (
          <ItemRow
            title={selection.name ?? t('terms.entity.photo')}
            subtitle={formatFileSummary(selection.file)}
            leading={
              selection.file.mimeType === 'application/pdf' ? (
                <IconTile icon="file-text" />
              ) : (
                <Image source={{ uri: selection.uri }} cachePolicy="none" aria-hidden style={styles.tile} />
              )
            }
            trailing={<Icon name="check-circle" color="positive" />}
          />
        )}
      </RowGroup>
      {isCameraOpen && (
        <CameraOverlay
          capture={{ maxCount: 1, remainingCount: 1, setIsCameraOpen, openGallery, addImages }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacingScale.sm, marginBottom: spacingScale.xxs },
  tile: { width: sizeScale.tile, height: sizeScale.tile, borderRadius: radiusScale.tile },
});
