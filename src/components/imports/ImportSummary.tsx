import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPlan } from '@/src/domain/imports/import-plan';
import type { ImportSource } from '@/src/hooks/useImport';
import { joinDetails } from '@/src/i18n/format';

import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { NoticeBanner } from '../ui/NoticeBanner';
import { RowGroup } from '../ui/RowGroup';

const LISTED_NAME_COUNT = 8;

type Props = { source: ImportSource; plan: ImportPlan; onOpenMapping: () => void };

export function ImportSummary({ source: { file, preview }, plan, onOpenMapping }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, columns, sheetNames, sheetIndex } = preview;
  const usedColumns = columns.filter(({ field }) => field !== null);
  const newNames = [...plan.newZones, ...plan.newKeyGroups].map(({ payload }) => payload.name);

  return (
    <>
      {!usedColumns.some(({ field }) => field === 'label') && (
        <NoticeBanner
          tone="caution"
          icon="alert-triangle"
          message={t('imports.missingLabelColumn')}
          action={{ label: t('common.choose'), onPress: onOpenMapping }}
        />
      )}
      {sheetNames.length > 1 && (
        <NoticeBanner
          tone="neutral"
          icon="layers"
          message={t('imports.singleSheet', { name: sheetNames[sheetIndex] })}
          action={{ label: t('common.choose'), onPress: onOpenMapping }}
        />
      )}
      <RowGroup>
        <ItemRow
          title={t('imports.columnsUsed', { current: usedColumns.length, total: columns.length })}
          subtitle={file.name}
          leading={<IconTile icon="columns" />}
          onPress={onOpenMapping}
        />
        {newNames.length > 0 && (
          <ItemRow
            title={t(`imports.newNames.${kind}`, { count: newNames.length })}
            subtitle={joinDetails(
              ...newNames.slice(0, LISTED_NAME_COUNT),
              newNames.length > LISTED_NAME_COUNT && '…',
            )}
            leading={<IconTile icon={kind === 'doors' ? 'grid' : 'key'} tone="positive" />}
          />
        )}
      </RowGroup>
    </>
  );
}
