import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { canEditRecord } from '@/server/src/rules/permissions';
import type { MeasureWithPhotos } from '@/src/database/repositories/measures';
import { getEditPath } from '@/src/domain/routes';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { joinDetails } from '@/src/i18n/format';
import { colorTokens, getTint, spacingScale } from '@/src/theme/tokens';

import { MeasureBadges } from './MeasureBadges';
import { MeasureDraftNotice } from './MeasureDraftNotice';
import { MeasureFacts } from './MeasureFacts';
import { ConflictNotice } from '../history/ConflictNotice';
import { RecordHistory } from '../history/RecordHistory';
import { navigateBack } from '../layout/navigate-back';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { PhotoCarousel } from '../photos/PhotoCarousel';
import { UploadFailureNotice } from '../photos/UploadFailureNotice';
import { EditAndDeleteButtons } from '../records/EditAndDeleteButtons';
import { RecordHeading } from '../records/RecordHeading';
import { LinkedTickets } from '../tickets/LinkedTickets';
import { CircleButton } from '../ui/CircleButton';

type Props = { measure: MeasureWithPhotos };

export function MeasureDetailScreen({ measure }: Props): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { property, actor } = useCurrentProperty();
  const getMemberName = useMemberNames(property.id);
  const canEdit = canEditRecord(actor, 'measure', measure);
  const hasPhotos = measure.photos.length > 0;

  function openEditor(): void {
    router.navigate(getEditPath(property.id, 'measure', measure.id));
  }

  const fill = hasPhotos ? 'scrim' : undefined;
  const header = (
    <PageHeader
      leading={<CircleButton icon="arrow-left" label={t('common.back')} fill={fill} onPress={navigateBack} />}
      actions={
        <EditAndDeleteButtons
          entity="measure"
          record={measure}
          name={measure.title}
          editLabel={t('measures.edit')}
          deleteLabel={t('measures.delete')}
          fill={fill}
        />
      }
    />
  );

  return (
    <ScreenContainer>
      {hasPhotos ? (
        <LinearGradient
          colors={[colorTokens.scrim, getTint(colorTokens.page, 0)]}
          style={styles.floatingHeader}
        >
          {header}
        </LinearGradient>
      ) : (
        header
      )}
      <ScrollView
        style={hasPhotos && styles.plainBackground}
        contentContainerStyle={{ paddingBottom: bottomInset + spacingScale.lg }}
      >
        {hasPhotos && (
          <PhotoCarousel
            photos={measure.photos}
            getAuthorName={getMemberName}
            badges={<MeasureBadges measure={measure} />}
          />
        )}
        <View style={styles.content}>
          <RecordHeading
            overline={joinDetails(
              measure.measureNumber !== null && t('measures.number', { number: measure.measureNumber }),
              t(`terms.trade.${measure.trade}`),
            )}
            title={measure.title}
            description={measure.description}
          />
          {!hasPhotos && <MeasureBadges measure={measure} />}
          <ConflictNotice entity="measure" record={measure} />
          {canEdit && <MeasureDraftNotice measureId={measure.id} onContinue={openEditor} />}
          <UploadFailureNotice photos={measure.photos} />
          <MeasureFacts measure={measure} authorName={getMemberName(measure.authorId)} />
          <LinkedTickets linkedId={measure.id} />
          <RecordHistory entity="measure" record={measure} />
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  plainBackground: { backgroundColor: colorTokens.page },
  content: { gap: spacingScale.md, paddingHorizontal: spacingScale.page, paddingTop: spacingScale.xs },
});
