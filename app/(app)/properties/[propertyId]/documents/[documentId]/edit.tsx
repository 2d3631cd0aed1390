import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { DocumentEditForm } from '@/src/components/documents/DocumentEditForm';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { useRouteDocument } from '@/src/hooks/useDocuments';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function EditDocumentRoute(): ReactElement {
  const { actor } = useCurrentProperty();
  const query = useRouteDocument();
  return (
    <FormRecordLoader query={query}>
      {(document) => (
        <PermissionGate isAllowed={canEditRecord(actor, 'document', document)}>
          <DocumentEditForm document={document} />
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
