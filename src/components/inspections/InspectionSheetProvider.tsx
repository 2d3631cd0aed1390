import { type ReactElement, type ReactNode, useRef, useState } from 'react';

import type { InspectionSubject } from '@/src/domain/inspection-form';
import { InspectionSheetContext } from '@/src/hooks/useInspectionSheet';

import { InspectionSheetContent, type InspectionSheetHandle } from './InspectionSheetContent';
import { Sheet } from '../ui/Sheet';

type Props = { children: ReactNode };

/** Owns the sheet above the screens, so that its input survives when another member deletes the reminder or door. */
export function InspectionSheetProvider({ children }: Props): ReactElement {
  const [subject, setSubject] = useState<InspectionSubject | null>(null);
  const contentRef = useRef<InspectionSheetHandle>(null);

  return (
    <InspectionSheetContext value={setSubject}>
      {children}
      {subject && (
        <Sheet hasNestedGestures onClose={() => contentRef.current?.requestClose()}>
          <InspectionSheetContent ref={contentRef} subject={subject} onClose={() => setSubject(null)} />
        </Sheet>
      )}
    </InspectionSheetContext>
  );
}
