import type { ReactElement } from 'react';

import { useCallAction } from '@/src/hooks/useCall';

import { PillButton } from '../ui/PillButton';

export function CallButton(): ReactElement {
  return <PillButton isCompact {...useCallAction()} />;
}
