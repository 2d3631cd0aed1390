import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { createAppRuntime } from '@/src/application/app-runtime';
import { subscribeQueriesToDatabase } from '@/src/hooks/query-client';
import { RuntimeContext } from '@/src/hooks/useRuntime';
import { useServices } from '@/src/hooks/useServices';

type Props = { children: ReactNode };

/** Renders `children` once the database is open and the stored session is restored. */
export function RuntimeProvider({ children }: Props): ReactElement | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: runtime } = useQuery({
    queryKey: ['runtime'],
    queryFn: () => createAppRuntime(services),
    staleTime: 'static',
    structuralSharing: false,
    throwOnError: true,
  });

  useEffect(() => {
    if (!runtime) {
      return undefined;
    }
    const unsubscribeQueries = subscribeQueriesToDatabase(queryClient, runtime.database);
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribeQueries();
      appStateSubscription.remove();
      void runtime.stop();
    };
  }, [queryClient, runtime]);

  return runtime ? <RuntimeContext value={runtime}>{children}</RuntimeContext> : null;
}
