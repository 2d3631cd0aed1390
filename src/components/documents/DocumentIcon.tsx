import type { ReactElement } from 'react';

import { type CertificateStatus, getCertificateStatus } from '@/server/src/rules/certificates';
import type { RowByEntity } from '@/src/database/schema/records';
import type { Tone } from '@/src/theme/tokens';

import { IconTile } from '../ui/IconTile';

const TONE_BY_STATUS: Record<CertificateStatus, Tone> = {
  valid: 'positive',
  expiring: 'caution',
  expired: 'critical',
};

type Props = { document: RowByEntity['document']; today: string };

export function DocumentIcon({ document: { type, mimeType, expiresOn }, today }: Props): ReactElement {
  switch (type) {
    case 'certificate':
      return <IconTile icon="award" tone={TONE_BY_STATUS[getCertificateStatus(expiresOn, today)]} />;
    case 'plan':
      return <IconTile icon="map" tone="progress" />;
    default:
      return <IconTile icon={mimeType === 'application/pdf' ? 'file-text' : 'image'} />;
  }
}
