import type { ReactElement } from 'react';

import { DocumentDetailScreen } from '@/src/components/documents/DocumentDetailScreen';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { useRouteDocument } from '@/src/hooks/useDocuments';

export default function DocumentDetailRoute(): ReactElement {
  const query = useRouteDocument();
  return (
    <RecordLoader query={query}>{(document) => <DocumentDetailScreen document={document} />}</RecordLoader>
  );
}
