import type { ReactElement } from 'react';

import { useCurrentProperty } from '@/src/hooks/useProperties';

import { PropertyMenu } from './PropertyMenu';
import { PageHeader } from '../layout/PageHeader';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { AppText } from '../ui/AppText';

export function PropertyHeader(): ReactElement {
  const { property } = useCurrentProperty();
  return (
    <PageHeader actions={<PropertyMenu />}>
      <AppText variant="rowTitle" numberOfLines={1}>
        {property.name}
      </AppText>
      <SyncStatusLine propertyId={property.id} />
    </PageHeader>
  );
}
