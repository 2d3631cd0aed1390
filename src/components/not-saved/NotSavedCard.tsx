import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotSavedItem } from '@/src/database/repositories/not-saved-items';
import { useDiscardItems, useRetryItems } from '@/src/hooks/useNotSaved';
import { formatTimestamp, joinDetails } from '@/src/i18n/format';
import { formatRecordName } from '@/src/i18n/format-record';
import { formatRejectionReason } from '@/src/i18n/format-rejection';
import { spacingScale } from '@/src/theme/tokens';

import { NotSavedContent } from './NotSavedContent';
import { ENTITY_ICONS } from '../records/entity-icons';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { PillButton } from '../ui/PillButton';
import { SurfaceCard } from '../ui/SurfaceCard';
import { RecolorZoneButton } from '../zones/RecolorZoneButton';

type Props = { item: NotSavedItem; onShare: () => void; onOpenPhoto: (index: number) => void };

export function NotSavedCard({ item, onShare, onOpenPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const retryItems = useRetryItems();
  const discardItems = useDiscardItems();

  return (
    <SurfaceCard style={styles.card} testID="not-saved-card">
      <View style={styles.heading}>
        <IconTile icon={ENTITY_ICONS[item.entity]} />
        <View style={styles.fill}>
          <AppText role="heading" variant="rowTitle" selectable>
            {formatRecordName(item.entity, item.snapshot)}
          </AppText>
          <AppText variant="caption" color="tertiary">
            {joinDetails(
              t(`terms.entity.${item.entity}`),
              t(`sync.changeKind.${item.kind}`),
              item.propertyName,
              formatTimestamp(item.rejectedAt),
            )}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Icon name="alert-circle" size="medium" color="critical" />
        <AppText variant="label" color="critical" style={styles.fill}>
          {formatRejectionReason(item)}
        </AppText>
      </View>
      <NotSavedContent item={item} onOpenPhoto={onOpenPhoto} />
      <RecolorZoneButton change={item} />
      <View style={styles.row}>
        <PillButton
          label={t('common.retry')}
          icon="refresh-cw"
          variant="secondary"
          isCompact
          onPress={() => retryItems.run([item])}
          style={styles.fill}
        />
        <CircleButton icon="share" label={t('common.share')} onPress={onShare} />
        <CircleButton
          icon="trash-2"
          color="critical"
          label={t('common.discard')}
          onPress={() => discardItems.run([item])}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md, marginBottom: spacingScale.md },
  heading: { flexDirection: 'row', gap: spacingScale.md },
  row: { flexDirection: 'row', gap: spacingScale.sm },
  fill: { flex: 1 },
});
