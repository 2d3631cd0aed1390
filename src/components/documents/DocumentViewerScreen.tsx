import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DisplayableFile } from '@/src/application/files';
import { shareStoredFile } from '@/src/application/sharing';
import type { DocumentWithFileState } from '@/src/database/repositories/documents';
import { getRecordPath } from '@/src/domain/routes';
import { useAction } from '@/src/hooks/useAction';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useDocumentFile } from '@/src/hooks/useDocumentFile';
import { useServices } from '@/src/hooks/useServices';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { formatDocumentSummary } from './document-labels';
import { DocumentBadges } from './DocumentBadges';
import { DocumentContent } from './DocumentContent';
import { DocumentMenu } from './DocumentMenu';
import { DocumentUploadNotice } from './DocumentUploadNotice';
import { KeepOfflineButton } from './KeepOfflineButton';
import { ConflictNotice } from '../history/ConflictNotice';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import { PillButton } from '../ui/PillButton';

type Props = { document: DocumentWithFileState };

export function DocumentViewerScreen({ document }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const bottomInset = useBottomInset();
  const fileLoad = useDocumentFile(document);
  const share = useAction((sharedFile: DisplayableFile) =>
    shareStoredFile(services, sharedFile, document.title),
  );
  const file = fileLoad.query.data;
  const detailsPath = `${getRecordPath(document.propertyId, 'document', document.id)}/details`;

  return (
    <ScreenContainer>
      <PageHeader
        actions={
          <>
            {file && <CircleButton icon="share" label={t('common.share')} onPress={() => share.run(file)} />}
            <DocumentMenu document={document} />
          </>
        }
      >
        <AppText role="heading" variant="rowTitle" numberOfLines={2}>
          {document.title}
        </AppText>
      </PageHeader>
      <View style={styles.content}>
        <DocumentContent document={document} {...fileLoad} onShare={share.run} />
      </View>
      <View style={[styles.footer, { paddingBottom: bottomInset }]}>
        <ConflictNotice entity="document" record={document} />
        <DocumentUploadNotice document={document} />
        <View style={styles.footerRow}>
          <View style={styles.summary}>
            <AppText variant="overline" color="tertiary">
              {t(`terms.documentType.${document.type}`)}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {formatDocumentSummary(document)}
            </AppText>
          </View>
          <DocumentBadges document={document} />
        </View>
        <View style={styles.footerRow}>
          <KeepOfflineButton document={document} />
          <PillButton
            variant="link"
            label={t('documents.details')}
            trailingIcon="chevron-right"
            onPress={() => router.navigate(detailsPath)}
          />
        </View>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.card,
  },
  footer: { gap: spacingScale.sm, paddingHorizontal: spacingScale.page, paddingTop: spacingScale.md },
  footerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.sm,
  },
  summary: { flexShrink: 1 },
});
