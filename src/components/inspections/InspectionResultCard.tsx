import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InspectionDetails } from '@/src/database/repositories/inspections';
import { formatCalendarDate } from '@/src/i18n/format';
import { formatDueDate } from '@/src/i18n/reminder-text';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { PhotoImage } from '../photos/PhotoImage';
import { PhotoViewer } from '../photos/PhotoViewer';
import { SyncStateBadge } from '../records/SyncStateBadge';
import { APPEARANCE_BY_RESULT } from '../reminders/status-appearance';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { SurfaceCard } from '../ui/SurfaceCard';
import { Touchable } from '../ui/Touchable';

type Props = { inspection: InspectionDetails; getAuthorName: (userId: string) => string };

/** The result, the note and the photo. Two devices can each attach a photo, so there may be several. */
export function InspectionResultCard({ inspection, getAuthorName }: Props): ReactElement {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { icon, tone } = APPEARANCE_BY_RESULT[inspection.result];

  return (
    <SurfaceCard isSummary accentColorHex={colorTokens[tone]} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" color={tone}>
            {t(`reminders.inspection.resultOn.${inspection.result}`, {
              date: formatCalendarDate(inspection.doneAt),
            })}
          </AppText>
          {inspection.dueOn !== null && (
            <AppText variant="caption" color="tertiary">
              {formatDueDate(inspection.dueOn)}
            </AppText>
          )}
          <SyncStateBadge isPending={inspection.isPending} files={inspection.photos} />
        </View>
      </View>
      {inspection.note !== '' && <AppText selectable>{inspection.note}</AppText>}
      {inspection.photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('photos.open', { number: index + 1 })}
          onPress={() => setViewerIndex(index)}
        >
          <PhotoImage photo={photo} variant="original" style={styles.photo} />
        </Touchable>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={inspection.photos}
          initialIndex={viewerIndex}
          getAuthorName={getAuthorName}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md, padding: spacingScale.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacingScale.xxs },
  photo: { height: 190, borderRadius: radiusScale.input },
});
