import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowByEntity } from '@/src/database/schema/records';
import { useLinkedRecords } from '@/src/hooks/useLinks';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { formatCalendarDate, formatTimestamp } from '@/src/i18n/format';

import { formatCertificateNo, formatFileSummary } from './document-labels';
import { RecordLinkRow } from '../records/RecordLinkRow';
import { IconTile } from '../ui/IconTile';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';

type Props = { document: RowByEntity['document'] };

export function DocumentFacts({ document }: Props): ReactElement {
  const { type, certificateNo, issuedOn, expiresOn } = document;
  const { t } = useTranslation();
  const { component } = useLinkedRecords(document);
  const getMemberName = useMemberNames(document.propertyId);
  const uploaderName = getMemberName(document.uploadedBy);

  return (
    <RowGroup>
      {certificateNo ? (
        <ItemRow
          title={formatCertificateNo(certificateNo)}
          subtitle={t('terms.field.certificateNo')}
          leading={<IconTile icon="award" />}
        />
      ) : null}
      {issuedOn !== null && (
        <ItemRow
          title={formatCalendarDate(issuedOn, 'long')}
          subtitle={t('terms.field.issuedOn')}
          leading={<IconTile icon="calendar" />}
        />
      )}
      {type === 'certificate' && (
        <ItemRow
          title={expiresOn === null ? t('documents.noExpiry') : formatCalendarDate(expiresOn, 'long')}
          subtitle={expiresOn !== null && t('documents.validUntil')}
          leading={<IconTile icon="clock" />}
        />
      )}
      {component && (
        <RecordLinkRow entity="component" record={component} title={component.name} detail={component.kind} />
      )}
      <ItemRow
        title={formatFileSummary(document)}
        subtitle={t('documents.file')}
        leading={<IconTile icon="paperclip" />}
      />
      <ItemRow
        title={uploaderName}
        subtitle={t('documents.addedAt', { time: formatTimestamp(document.createdAt) })}
        leading={<InitialsAvatar name={uploaderName} />}
      />
    </RowGroup>
  );
}
