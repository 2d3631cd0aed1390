import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DOCUMENT_TYPES } from '@/server/src/rules/enums';
import { canCreateRecord } from '@/server/src/rules/permissions';
import { DocumentUploadForm } from '@/src/components/documents/DocumentUploadForm';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function NewDocumentRoute(): ReactElement {
  const { type, componentId } = useLocalSearchParams<{ type?: string; componentId?: string }>();
  const { actor } = useCurrentProperty();
  return (
    <PermissionGate isAllowed={canCreateRecord(actor, 'document')}>
      <DocumentUploadForm
        initialValues={{ type: DOCUMENT_TYPES.find((value) => value === type), componentId }}
      />
    </PermissionGate>
  );
}
