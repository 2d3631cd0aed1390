import type { ReactElement } from 'react';

import { useCurrentProperty } from '@/src/hooks/useProperties';

import { PropertyMenu } from './PropertyMenu';
import { RunningCallBanner } from '../calls/RunningCallBanner';
import { PageHeader } from '../layout/PageHeader';
import { SearchButton } from '../search/SearchButton';
import { SyncNotice } from '../sync/SyncNotice';
import { SyncStatusButton } from '../sync/SyncStatusButton';
import { AppText } from '../ui/AppText';

export function PropertyHeader(): ReactElement {
  const { property } = useCurrentProperty();
  return (
    <>
      <PageHeader
        actions={
          <>
            <SearchButton />
            <PropertyMenu />
          </>
        }
      >
        <SyncStatusButton propertyId={property.id}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {property.name}
          </AppText>
        </SyncStatusButton>
      </PageHeader>
      <SyncNotice propertyId={property.id} />
      <RunningCallBanner />
    </>
  );
}
