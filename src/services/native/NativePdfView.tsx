import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Pdf from 'react-native-pdf';

import { colorTokens } from '@/src/theme/tokens';

import { MAX_DOCUMENT_ZOOM, type PdfViewProps } from '../pdf-view';

const FIT_WIDTH_POLICY = 0;

/** react-native-pdf reports the cause of a failure only in its error message. */
const PASSWORD_MESSAGE = 'Password required';

export function NativePdfView({ uri, onPositionChange, onFailure }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_DOCUMENT_ZOOM}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onPositionChange({ pageNumber: 1, pageCount })}
      onPageChanged={(pageNumber, pageCount) => onPositionChange({ pageNumber, pageCount })}
      onError={({ message }) =>
        onFailure(message.includes(PASSWORD_MESSAGE) ? 'passwordProtected' : 'unreadable')
      }
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: colorTokens.card },
});
