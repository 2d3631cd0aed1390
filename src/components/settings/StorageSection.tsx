import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFileCache } from '@/src/hooks/useFileCache';
import { formatFileSize, joinDetails } from '@/src/i18n/format';
import { spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { OptionSheet } from '../ui/OptionSheet';
import { ProgressTrack } from '../ui/ProgressTrack';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const LIMIT_OPTIONS_BYTES = [100, 250, 500, 1024, 5120].map((megabytes) => megabytes * 1024 * 1024);

export function StorageSection(): ReactElement | null {
  const { t } = useTranslation();
  const { usage, setLimit, clearCache } = useFileCache();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  if (!usage) {
    return null;
  }

  const { cachedBytes, limitBytes, keptOfflineBytes, unsyncedBytes } = usage;
  const otherUsage = joinDetails(
    keptOfflineBytes > 0 && t('settings.keptOffline', { size: formatFileSize(keptOfflineBytes) }),
    unsyncedBytes > 0 && t('settings.notUploaded', { size: formatFileSize(unsyncedBytes) }),
  );
  return (
    <Section title={t('settings.storage')}>
      <RowGroup>
        <View style={styles.usage}>
          <View style={styles.usageHeader}>
            <AppText variant="bodyStrong">{t('settings.cache')}</AppText>
            <AppText variant="caption" color="secondary">
              {t('common.countOfTotal', {
                current: formatFileSize(cachedBytes),
                total: formatFileSize(limitBytes),
              })}
            </AppText>
          </View>
          <ProgressTrack label={t('settings.cache')} progress={Math.min(cachedBytes / limitBytes, 1)} />
          <AppText variant="caption" color="tertiary">
            {t('settings.cacheHint')}
          </AppText>
          {otherUsage !== '' && (
            <AppText variant="caption" color="tertiary">
              {otherUsage}
            </AppText>
          )}
        </View>
        <ItemRow
          title={t('settings.cacheLimit')}
          subtitle={formatFileSize(limitBytes)}
          leading={<IconTile icon="hard-drive" />}
          onPress={() => setIsLimitSheetOpen(true)}
        />
        <ItemRow
          title={t('settings.clearCache')}
          leading={<IconTile icon="trash" />}
          trailing={null}
          onPress={clearCache.run}
        />
      </RowGroup>
      {isLimitSheetOpen && (
        <OptionSheet
          title={t('settings.cacheLimit')}
          options={LIMIT_OPTIONS_BYTES.map((sizeBytes) => ({
            value: String(sizeBytes),
            label: formatFileSize(sizeBytes),
          }))}
          value={String(limitBytes)}
          onSelect={(value) => setLimit.run(Number(value))}
          onClose={() => setIsLimitSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  usage: { gap: spacingScale.sm, paddingVertical: spacingScale.lg },
  usageHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
