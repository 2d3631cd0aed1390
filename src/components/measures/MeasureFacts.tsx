import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeasureWithPhotos } from '@/src/database/repositories/measures';
import { useLinkedRecords } from '@/src/hooks/useLinks';
import { formatTimestamp } from '@/src/i18n/format';

import { DocumentRow } from '../documents/DocumentRow';
import { RecordLinkRow } from '../records/RecordLinkRow';
import { IconTile } from '../ui/IconTile';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';

type Props = { measure: MeasureWithPhotos; authorName: string };

export function MeasureFacts({ measure, authorName }: Props): ReactElement {
  const { t } = useTranslation();
  const { door, component, certificate } = useLinkedRecords(measure);
  const [locationTitle, locationSubtitle] = [measure.room, measure.floor].filter(Boolean);

  return (
    <RowGroup>
      {locationTitle !== undefined && (
        <ItemRow title={locationTitle} subtitle={locationSubtitle} leading={<IconTile icon="map-pin" />} />
      )}
      {door && <RecordLinkRow entity="door" record={door} title={door.label} detail={door.fireRating} />}
      {component && (
        <RecordLinkRow entity="component" record={component} title={component.name} detail={component.kind} />
      )}
      {certificate && <DocumentRow document={certificate} />}
      <ItemRow
        title={authorName}
        subtitle={t('measures.recordedAt', { time: formatTimestamp(measure.recordedAt) })}
        leading={<InitialsAvatar name={authorName} />}
      />
    </RowGroup>
  );
}
