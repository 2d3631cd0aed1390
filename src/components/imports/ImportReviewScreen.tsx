import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportMapping } from '@/src/api/generated/types.gen';
import type { ImportPlan } from '@/src/domain/imports/import-plan';
import type { Action } from '@/src/hooks/useAction';
import { useBackButton } from '@/src/hooks/useBackButton';
import { type ImportSource, useExistingRecords } from '@/src/hooks/useImport';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { ImportPlanView } from './ImportPlanView';
import { MappingSheet } from './MappingSheet';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { CircleButton } from '../ui/CircleButton';
import { QueryContent } from '../ui/QueryContent';

type Props = {
  source: ImportSource;
  changeMapping: Action<ImportMapping>;
  onConfirm: (plan: ImportPlan) => void;
  onBack: () => void;
};

export function ImportReviewScreen({ source, changeMapping, onConfirm, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const query = useExistingRecords(property.id, source.preview.kind);
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  useBackButton(onBack);

  return (
    <ScreenContainer>
      <PageHeader
        title={t(`imports.kind.${source.preview.kind}`)}
        leading={<CircleButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      />
      <QueryContent query={query}>
        {(existingRecords) => (
          <ImportPlanView
            source={source}
            existingRecords={existingRecords}
            isOutdated={changeMapping.isPending}
            onOpenMapping={() => setIsMappingOpen(true)}
            onConfirm={onConfirm}
          />
        )}
      </QueryContent>
      {isMappingOpen && (
        <MappingSheet
          preview={source.preview}
          changeMapping={changeMapping}
          onClose={() => setIsMappingOpen(false)}
        />
      )}
    </ScreenContainer>
  );
}
