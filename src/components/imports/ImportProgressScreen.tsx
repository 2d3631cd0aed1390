import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportKind } from '@/src/domain/imports/import-plan';
import { getPropertyPath } from '@/src/domain/routes';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { ActionBar } from '../layout/ActionBar';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { PillButton } from '../ui/PillButton';
import { ProgressTrack } from '../ui/ProgressTrack';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = {
  kind: ImportKind;
  writeCount: number;
  /** The share of `writeCount` that is in the outbox, from 0 to 1. */
  progress: number;
};

export function ImportProgressScreen({ kind, writeCount, progress }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const pendingCount = useSyncStatus((status) => status.pendingChangeCount);
  const isSaved = progress === 1;
  const savedMessage = t(pendingCount > 0 ? 'imports.sendingMessage' : 'imports.syncedMessage');

  return (
    <ScreenContainer>
      <PageHeader title={t(`imports.kind.${kind}`)} />
      <ScrollContent>
        <SurfaceCard
          isSummary
          accentColorHex={isSaved ? colorTokens.positive : colorTokens.progress}
          style={styles.card}
        >
          <IconTile icon={isSaved ? 'check' : 'upload'} tone={isSaved ? 'positive' : 'progress'} />
          <AppText role="heading" variant="heading">
            {t(isSaved ? 'imports.doneTitle' : 'imports.saving')}
          </AppText>
          <AppText color="secondary">{isSaved ? savedMessage : t('imports.savingMessage')}</AppText>
          {(!isSaved || pendingCount > 0) && (
            <ProgressTrack
              label={t('imports.title')}
              progress={isSaved ? Math.max(1 - pendingCount / writeCount, 0) : progress}
            />
          )}
        </SurfaceCard>
      </ScrollContent>
      {isSaved && (
        <ActionBar>
          <PillButton
            label={t('common.done')}
            onPress={() => router.dismissTo(getPropertyPath(property.id, `zones?segment=${kind}`))}
          />
        </ActionBar>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
});
