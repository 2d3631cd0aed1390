import type { ReactElement } from 'react';

import { DocumentViewerScreen } from '@/src/components/documents/DocumentViewerScreen';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { useRouteDocument } from '@/src/hooks/useDocuments';

export default function DocumentViewerRoute(): ReactElement {
  const query = useRouteDocument();
  return (
    <RecordLoader query={query}>
      {(document) => <DocumentViewerScreen key={document.id} document={document} />}
    </RecordLoader>
  );
}
