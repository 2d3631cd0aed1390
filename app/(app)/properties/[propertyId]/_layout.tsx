import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PropertyProvider } from '@/src/components/properties/PropertyProvider';

export const unstable_settings = { anchor: '(tabs)' };

export default function PropertyLayout(): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  return (
    <PropertyProvider key={propertyId} propertyId={propertyId}>
      <Stack screenOptions={{ headerShown: false }} />
    </PropertyProvider>
  );
}
