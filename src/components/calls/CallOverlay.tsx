import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { CallSession } from '@/src/application/calls/call-session';
import { useCurrentCall } from '@/src/hooks/useCall';

import { ConferenceScreen } from './ConferenceScreen';
import { PictureInPicture } from './PictureInPicture';

function ActiveCall({ session }: { session: CallSession }): ReactElement {
  const isMinimized = useStore(session.store, (state) => state.isMinimized);
  return isMinimized ? <PictureInPicture session={session} /> : <ConferenceScreen session={session} />;
}

/** Render it after the navigator, so that it is above every screen. */
export function CallOverlay(): ReactElement | null {
  const { session } = useCurrentCall();
  return session && <ActiveCall session={session} />;
}
