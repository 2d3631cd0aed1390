import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isManagerRole } from '@/server/src/rules/permissions';
import { EXTENSION_BY_EXPORT_KIND } from '@/src/application/exports';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { joinDetails } from '@/src/i18n/format';

import { ExportSheet } from './ExportSheet';
import { PageHeader } from '../layout/PageHeader';
import { PageTitle } from '../layout/PageTitle';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { NoticeBanner } from '../ui/NoticeBanner';
import { RowGroup } from '../ui/RowGroup';

const ICON_BY_KIND = {
  logbook: 'book-open',
  measures: 'shield',
  workbook: 'grid',
  archive: 'archive',
} as const;

type ListedKind = keyof typeof ICON_BY_KIND;

export function ExportListScreen(): ReactElement {
  const { t } = useTranslation();
  const { actor } = useCurrentProperty();
  const [selectedKind, setSelectedKind] = useState<ListedKind | null>(null);

  function renderRow(kind: ListedKind): ReactElement {
    return (
      <ItemRow
        title={t(`reports.name.${kind}`)}
        subtitle={joinDetails(EXTENSION_BY_EXPORT_KIND[kind].toUpperCase(), t(`reports.description.${kind}`))}
        leading={<IconTile icon={ICON_BY_KIND[kind]} />}
        trailing={<Icon name="share" color="action" />}
        onPress={() => setSelectedKind(kind)}
      />
    );
  }

  return (
    <ScreenContainer>
      <PageHeader />
      <PageTitle title={t('reports.title')} />
      <ScrollContent>
        <RowGroup>
          {renderRow('logbook')}
          {renderRow('measures')}
        </RowGroup>
        <RowGroup>
          {renderRow('workbook')}
          {isManagerRole(actor.role) && renderRow('archive')}
        </RowGroup>
        <NoticeBanner tone="neutral" icon="door" message={t('reports.doorHint')} />
      </ScrollContent>
      {selectedKind && <ExportSheet subject={{ kind: selectedKind }} onClose={() => setSelectedKind(null)} />}
    </ScreenContainer>
  );
}
