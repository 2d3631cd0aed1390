import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/src/domain/imports/import-plan';
import type { Action } from '@/src/hooks/useAction';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';

import { ExampleTable } from './ExampleTable';
import { ActionBar } from '../layout/ActionBar';
import { PageHeader } from '../layout/PageHeader';
import { PageTitle } from '../layout/PageTitle';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { AppText } from '../ui/AppText';
import { NoticeBanner } from '../ui/NoticeBanner';
import { PillButton } from '../ui/PillButton';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const KINDS = ['doors', 'lockingPlan'] as const;

type Props = { kind: ImportKind; onKindChange: (kind: ImportKind) => void; chooseFile: Action<ImportKind> };

export function ImportStartScreen({ kind, onKindChange, chooseFile }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);

  return (
    <ScreenContainer>
      <PageHeader />
      <PageTitle title={t('imports.title')}>
        <SegmentedControl
          label={t('imports.title')}
          segments={KINDS.map((value) => ({ value, label: t(`imports.kind.${value}`) }))}
          value={kind}
          onChange={onKindChange}
        />
      </PageTitle>
      <ScrollContent>
        {!isOnline && <NoticeBanner tone="caution" icon="cloud-off" message={t('imports.offline')} />}
        <AppText color="secondary">{t(`imports.introduction.${kind}`)}</AppText>
        <Section title={t('imports.example')}>
          <ExampleTable kind={kind} />
        </Section>
        <AppText variant="caption" color="tertiary">
          {t('imports.limits')}
        </AppText>
      </ScrollContent>
      <ActionBar>
        <PillButton
          label={t('imports.chooseFile')}
          icon="upload"
          isLoading={chooseFile.isPending}
          onPress={() => chooseFile.run(kind)}
        />
      </ActionBar>
    </ScreenContainer>
  );
}
