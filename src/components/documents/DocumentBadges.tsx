import type { ReactElement } from 'react';

import type { DocumentWithFileState } from '@/src/database/repositories/documents';
import { useToday } from '@/src/hooks/useToday';

import { CertificateBadge } from './CertificateBadge';
import { UploadBadge } from './UploadBadge';
import { BadgeRow } from '../ui/BadgeRow';

type Props = { document: DocumentWithFileState };

export function DocumentBadges({ document }: Props): ReactElement | null {
  const today = useToday();
  const isCertificate = document.type === 'certificate';
  const isUnsynced = document.isPending || document.fileState === 'uploading';
  if (!isCertificate && !isUnsynced) {
    return null;
  }
  return (
    <BadgeRow>
      {isCertificate && <CertificateBadge expiresOn={document.expiresOn} today={today} />}
      {isUnsynced && <UploadBadge documentId={document.id} />}
    </BadgeRow>
  );
}
