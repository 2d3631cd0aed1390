import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DisplayableFile } from '@/src/application/files';
import { useServices } from '@/src/hooks/useServices';
import type { PdfFailure, PdfPosition } from '@/src/services/pdf-view';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { ViewerMessage } from './ViewerMessage';
import { ZoomableImage } from './ZoomableImage';
import { AppText } from '../ui/AppText';

type Props = { file: DisplayableFile; title: string; onShare: (file: DisplayableFile) => void };

/** Shows a PDF or an image that is on this device. */
export function FileView({ file, title, onShare }: Props): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const [position, setPosition] = useState<PdfPosition | null>(null);
  const [failure, setFailure] = useState<PdfFailure | null>(null);

  if (failure) {
    return (
      <ViewerMessage
        icon={failure === 'passwordProtected' ? 'lock' : 'alert-triangle'}
        title={t(`documents.viewer.${failure}Title`)}
        message={t(`documents.viewer.${failure}Message`)}
        action={{ label: t('documents.viewer.shareFile'), icon: 'share', onPress: () => onShare(file) }}
      />
    );
  }
  if (file.mimeType !== 'application/pdf') {
    return <ZoomableImage uri={file.uri} label={title} onError={() => setFailure('unreadable')} />;
  }
  return (
    <>
      <PdfView uri={file.uri} onPositionChange={setPosition} onFailure={setFailure} />
      {position && (
        <View style={styles.pageCounter}>
          <AppText variant="badge">{t('documents.viewer.page', position)}</AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pageCounter: {
    position: 'absolute',
    bottom: spacingScale.md,
    alignSelf: 'center',
    paddingHorizontal: spacingScale.md,
    paddingVertical: 6,
    borderRadius: radiusScale.round,
    backgroundColor: colorTokens.scrim,
    pointerEvents: 'none',
  },
});
