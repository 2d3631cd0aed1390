import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '../layout/NotFoundScreen';

type Props = { isAllowed: boolean; children: ReactElement };

/**
 * Guards a form against links. Only the first `isAllowed` counts: if the role changes while the form is open,
 * the input is kept, and saving moves it to "Not saved".
 */
export function PermissionGate({ isAllowed, children }: Props): ReactElement {
  const [wasAllowed] = useState(isAllowed);
  return wasAllowed ? children : <NotFoundScreen />;
}
