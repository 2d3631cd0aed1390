import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/src/i18n/format';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { ProgressTrack } from '../ui/ProgressTrack';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { progress: number };

export function DownloadProgress({ progress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SurfaceCard accentColorHex={colorTokens.progress} style={styles.card}>
      <AppText variant="caption">
        {joinDetails(t('sync.downloading'), t('sync.percent', { percent: Math.round(progress * 100) }))}
      </AppText>
      <ProgressTrack progress={progress} label={t('sync.downloading')} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm, paddingVertical: spacingScale.md, borderRadius: radiusScale.input },
});
