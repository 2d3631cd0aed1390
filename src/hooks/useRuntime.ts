import { createContext } from 'react';

import type { AppRuntime } from '@/src/application/app-runtime';
import type { AppServices } from '@/src/services/app-services';

import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<AppRuntime<AppServices> | null>(null);

export function useRuntime(): AppRuntime<AppServices> {
  return useRequiredContext(RuntimeContext, 'RuntimeProvider');
}
