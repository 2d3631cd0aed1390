import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { DATE_FORMAT } from '@/server/src/rules/calendar-date';

/** Polling also covers a changed time zone or clock, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 15_000;

function subscribeToDate(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the device's calendar date, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, () => dayjs().format(DATE_FORMAT));
}
