import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';

import type { UserProperty } from '@/src/database/repositories/properties';
import { CurrentPropertyContext, useUserProperty } from '@/src/hooks/useProperties';
import { useCurrentUser } from '@/src/hooks/useSession';

import { MissingRecordScreen } from '../layout/MissingRecordScreen';

type Props = { propertyId: string; children: ReactNode };

/** Keeps the last known property after the user loses access, so that an open form keeps its input. */
export function PropertyProvider({ propertyId, children }: Props): ReactElement {
  const { id: userId } = useCurrentUser();
  const query = useUserProperty(propertyId);
  const [property, setProperty] = useState<UserProperty>();
  if (query.data && query.data !== property) {
    setProperty(query.data);
  }

  const isAvailable = query.data !== null;
  const currentProperty = useMemo(
    () => property && { property, actor: { userId, role: property.role }, isAvailable },
    [property, userId, isAvailable],
  );
  if (!currentProperty) {
    return <MissingRecordScreen query={query} />;
  }
  // Sheets render in the nearest portal host, and need this context.
  return (
    <CurrentPropertyContext value={currentProperty}>
      <Portal.Host>{children}</Portal.Host>
    </CurrentPropertyContext>
  );
}
