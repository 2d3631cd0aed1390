import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CoverageScreen } from '@/src/components/documents/CoverageScreen';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { COVERED_ENTITIES } from '@/src/database/repositories/certificate-coverage';
import { useRouteDocument } from '@/src/hooks/useDocuments';

export default function CoverageRoute(): ReactElement {
  const { entity } = useLocalSearchParams<{ entity?: string }>();
  const initialEntity = COVERED_ENTITIES.find((value) => value === entity);
  const query = useRouteDocument();
  return (
    <RecordLoader query={query}>
      {(document) => <CoverageScreen certificate={document} initialEntity={initialEntity} />}
    </RecordLoader>
  );
}
