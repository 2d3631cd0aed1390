import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CallSession } from '@/src/application/calls/call-session';

const SECOND_MS = 1000;

/** Returns the time since the user joined as `mm:ss`, or the state of the connection while there is none. */
export function useCallDuration({ startedAtMs, store }: CallSession): string {
  const { t } = useTranslation();
  const status = useStore(store, (state) => state.status);
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  if (status !== 'joined') {
    return t(status === 'reconnecting' ? 'calls.reconnecting' : 'calls.peerStatus.connecting');
  }
  const seconds = Math.floor((nowMs - startedAtMs) / SECOND_MS);
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
