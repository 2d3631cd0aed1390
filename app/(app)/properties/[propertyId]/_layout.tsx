import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InspectionSheetProvider } from '@/src/components/inspections/InspectionSheetProvider';
import { PropertyProvider } from '@/src/components/properties/PropertyProvider';

export const unstable_settings = { anchor: '(tabs)' };

export default function PropertyLayout(): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  return (
    <PropertyProvider key={propertyId} propertyId={propertyId}>
      <InspectionSheetProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </InspectionSheetProvider>
    </PropertyProvider>
  );
}
