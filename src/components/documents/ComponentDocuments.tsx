import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canCreateRecord } from '@/server/src/rules/permissions';
import { getCreatePath } from '@/src/domain/routes';
import { useComponentDocuments } from '@/src/hooks/useDocuments';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRowLimit } from '@/src/hooks/useRowLimit';

import { DocumentRow } from './DocumentRow';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

type Props = { componentId: string };

/** A section of a component's screen. Renders nothing when there is no document to show or to add. */
export function ComponentDocuments({ componentId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const { limit, loadMore } = useRowLimit();
  const { data } = useComponentDocuments(property.id, componentId, limit);
  const canUpload = canCreateRecord(actor, 'document');

  if (!data || (data.totalCount === 0 && !canUpload)) {
    return null;
  }
  const { documents, totalCount } = data;
  return (
    <Section title={t('terms.tab.documents')} detail={totalCount > 0 ? totalCount : undefined}>
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {documents.length < totalCount && (
          <ItemRow
            title={t('documents.showMore')}
            titleColor="action"
            trailing={null}
            onPress={() => loadMore(documents.length)}
          />
        )}
        {canUpload && (
          <ItemRow
            title={t('documents.create')}
            titleColor="action"
            leading={<IconTile icon="upload" />}
            trailing={null}
            onPress={() =>
              router.navigate({
                pathname: getCreatePath(property.id, 'document'),
                params: { type: 'component', componentId },
              })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
