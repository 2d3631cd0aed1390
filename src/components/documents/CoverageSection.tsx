import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupedRecord, RecordGroup } from '@/src/database/repositories/record-groups';
import type { RowByEntity } from '@/src/database/schema/records';
import { getRecordPath } from '@/src/domain/routes';
import { useCoveredRecords, useGroupPaging } from '@/src/hooks/useRecordGroups';

import { ENTITY_ICONS } from '../records/entity-icons';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

type Props = { certificate: RowByEntity['document'] };

function getRecordName(record: GroupedRecord): string {
  if (record.entity === 'door') {
    return record.label;
  }
  return record.entity === 'component' ? record.name : record.title;
}

function formatNames({ records, totalCount }: RecordGroup): string {
  const names = [...new Set(records.map(getRecordName))].join(', ');
  return records.length < totalCount ? `${names} …` : names;
}

export function CoverageSection({ certificate: { id, propertyId } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: groups } = useCoveredRecords(propertyId, id, useGroupPaging());
  const pathname = `${getRecordPath(propertyId, 'document', id)}/coverage`;
  if (!groups) {
    return null;
  }
  return (
    <Section title={t('documents.coverage.title')}>
      <RowGroup>
        {groups.length === 0 && (
          <ItemRow
            title={t('documents.coverage.emptyTitle')}
            subtitle={t('documents.coverage.emptyMessage')}
            leading={<IconTile icon="link" />}
          />
        )}
        {groups.map((group) => (
          <ItemRow
            key={group.entity}
            title={`${t(`search.group.${group.entity}`)} (${group.totalCount})`}
            subtitle={formatNames(group)}
            leading={<IconTile icon={ENTITY_ICONS[group.entity]} />}
            onPress={() => router.navigate({ pathname, params: { entity: group.entity } })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
