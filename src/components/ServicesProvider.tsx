import type { ReactElement, ReactNode } from 'react';

import { ServicesContext } from '@/src/hooks/useServices';
import type { AppServices } from '@/src/services/app-services';

type Props = { services: AppServices; children: ReactNode };

export function ServicesProvider({ services, children }: Props): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
