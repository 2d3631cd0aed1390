import { createContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CallParticipant } from '@/src/api/generated/types.gen';
import type { CallSession } from '@/src/application/calls/call-session';
import { getPeerState, type PeerState } from '@/src/stores/call-store';

import { useMemberNames } from './useMemberships';
import { useCurrentProperty } from './useProperties';
import { useRequiredContext } from './useRequiredContext';
import { useRuntime } from './useRuntime';
import { useCurrentUser } from './useSession';

const NO_PARTICIPANTS: CallParticipant[] = [];

type CurrentCall = {
  session: CallSession | null;
  /** Joins the property's call, or returns to it. */
  openCall: (propertyId: string) => void;
};

/** A participant as this device sees them. */
export type ParticipantView = PeerState & {
  id: string;
  name: string;
  isOwn: boolean;
  isMuted: boolean;
  isMirrored: boolean;
};

export const CurrentCallContext = createContext<CurrentCall | null>(null);

export function useCurrentCall(): CurrentCall {
  return useRequiredContext(CurrentCallContext, 'CallProvider');
}

export function useCallParticipants(propertyId: string): CallParticipant[] {
  return useStore(
    useRuntime().presenceStore,
    (state) => state.callParticipantsByPropertyId[propertyId] ?? NO_PARTICIPANTS,
  );
}

/** Returns the action that starts, joins or returns to the current property's call. */
export function useCallAction(): { label: string; icon: 'video'; onPress: () => void } {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { session, openCall } = useCurrentCall();
  const joinLabel = t(useCallParticipants(property.id).length > 0 ? 'calls.join' : 'calls.start');
  return {
    label: session?.propertyId === property.id ? t('calls.return') : joinLabel,
    icon: 'video',
    onPress: () => openCall(property.id),
  };
}

/** Returns the other participants, those with video first, and then the user. */
export function useParticipantViews(session: CallSession): ParticipantView[] {
  const user = useCurrentUser();
  const state = useStore(session.store);
  const participants = useCallParticipants(session.propertyId);
  const getMemberName = useMemberNames(session.propertyId);

  const otherViews = participants
    .filter(({ id }) => state.status === 'joined' && id !== state.participantId)
    .sort((first, second) => Number(second.isCameraOn) - Number(first.isCameraOn))
    .map(({ id, userId, isMuted, isCameraOn }): ParticipantView => {
      const { status, videoTrack } = getPeerState(state, id);
      return {
        id,
        name: getMemberName(userId),
        isOwn: false,
        isMuted,
        isMirrored: false,
        status,
        videoTrack: isCameraOn && status === 'connected' ? videoTrack : null,
      };
    });
  const ownView: ParticipantView = {
    id: user.id,
    name: user.displayName,
    isOwn: true,
    isMuted: state.isMuted,
    isMirrored: state.cameraFacing === 'user',
    status: 'connected',
    videoTrack: state.cameraTrack,
  };
  return [...otherViews, ownView];
}

/** Pauses the call's video while the calling component needs the camera. */
export function useCallCameraSuspension(): void {
  const { session } = useCurrentCall();
  useEffect(() => {
    session?.changeMedia({ isCameraSuspended: true });
    return () => session?.changeMedia({ isCameraSuspended: false });
  }, [session]);
}
