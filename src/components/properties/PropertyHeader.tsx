import type { ReactElement } from 'react';

import { useCurrentProperty } from '@/src/hooks/useProperties';

import { PropertyMenu } from './PropertyMenu';
import { PageHeader } from '../layout/PageHeader';
<<<<<<< HEAD
import { SyncNotice } from '../sync/SyncNotice';
import { SyncStatusButton } from '../sync/SyncStatusButton';
=======
import { SearchButton } from '../search/SearchButton';
import { SyncStatusLine } from '../sync/SyncStatusLine';
>>>>>>> 4476d6c (Add the Documents tab, the viewer and search)
import { AppText } from '../ui/AppText';

export function PropertyHeader(): ReactElement {
  const { property } = useCurrentProperty();
  return (
<<<<<<< HEAD
    <>
      <PageHeader actions={<PropertyMenu />}>
        <SyncStatusButton propertyId={property.id}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {property.name}
          </AppText>
        </SyncStatusButton>
      </PageHeader>
      <SyncNotice propertyId={property.id} />
    </>
=======
    <PageHeader
      actions={
        <>
          <SearchButton />
          <PropertyMenu />
        </>
      }
    >
      <AppText variant="rowTitle" numberOfLines={1}>
        {property.name}
      </AppText>
      <SyncStatusLine propertyId={property.id} />
    </PageHeader>
>>>>>>> 4476d6c (Add the Documents tab, the viewer and search)
  );
}
