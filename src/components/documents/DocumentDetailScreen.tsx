import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditRecord } from '@/server/src/rules/permissions';
import type { DocumentWithFileState } from '@/src/database/repositories/documents';
import { getEditPath } from '@/src/domain/routes';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { CoverageSection } from './CoverageSection';
import { DocumentBadges } from './DocumentBadges';
import { DocumentFacts } from './DocumentFacts';
import { ConflictNotice } from '../history/ConflictNotice';
import { RecordHistory } from '../history/RecordHistory';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { RecordHeading } from '../records/RecordHeading';
import { LinkedTickets } from '../tickets/LinkedTickets';
import { CircleButton } from '../ui/CircleButton';

type Props = { document: DocumentWithFileState };

export function DocumentDetailScreen({ document }: Props): ReactElement {
  const { t } = useTranslation();
  const { actor } = useCurrentProperty();

  return (
    <ScreenContainer>
      <PageHeader
        title={t('documents.details')}
        actions={
          canEditRecord(actor, 'document', document) && (
            <CircleButton
              icon="edit-2"
              label={t('documents.edit')}
              onPress={() => router.navigate(getEditPath(document.propertyId, 'document', document.id))}
            />
          )
        }
      />
      <ScrollContent>
        <RecordHeading overline={t(`terms.documentType.${document.type}`)} title={document.title} />
        <DocumentBadges document={document} />
        <ConflictNotice entity="document" record={document} />
        <DocumentFacts document={document} />
        {document.type === 'certificate' && <CoverageSection certificate={document} />}
        <LinkedTickets linkedId={document.id} />
        <RecordHistory entity="document" record={document} />
      </ScrollContent>
    </ScreenContainer>
  );
}
