import { createContext } from 'react';

import type { InspectionSubject } from '@/src/domain/inspection-form';

import { useRequiredContext } from './useRequiredContext';

type InspectionSheetOpener = (subject: InspectionSubject) => void;

export const InspectionSheetContext = createContext<InspectionSheetOpener | null>(null);

/** Returns the function that opens the "Mark done" sheet. */
export function useInspectionSheet(): InspectionSheetOpener {
  return useRequiredContext(InspectionSheetContext, 'InspectionSheetProvider');
}
