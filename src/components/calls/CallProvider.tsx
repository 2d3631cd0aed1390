import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '@/src/api/errors';
import { CallSession } from '@/src/application/calls/call-session';
import { useAction } from '@/src/hooks/useAction';
import { CurrentCallContext } from '@/src/hooks/useCall';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useRuntime } from '@/src/hooks/useRuntime';

type Props = { children: ReactNode };

/** Holds the call above the navigation, so that it continues on every screen and ends at sign-out. */
export function CallProvider({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const { services, socket, presenceStore } = useRuntime();
  const { showDialog } = useFeedback();
  const [session, setSession] = useState<CallSession | null>(null);
  useEffect(() => () => session?.end(), [session]);

  function showFailure(errorCode: AppErrorCode): void {
    void showDialog(
      errorCode === 'unreachable'
        ? { title: t('calls.offlineTitle'), message: t('calls.offlineMessage') }
        : { title: t('calls.failedTitle'), message: t(`errors.${errorCode}`) },
    );
  }

  function handleEnded(errorCode: AppErrorCode | null): void {
    setSession(null);
    if (errorCode) {
      showFailure(errorCode);
    }
  }

  function confirmSwitch(): Promise<boolean> {
    return showDialog({
      title: t('calls.switchTitle'),
      message: t('calls.switchMessage'),
      confirmLabel: t('calls.switchConfirm'),
    });
  }

  const openCall = useAction(async (propertyId: string) => {
    if (session?.propertyId === propertyId) {
      session.setMinimized(false);
    } else if (!socket.isConnected()) {
      showFailure('unreachable');
    } else if (!session || (await confirmSwitch())) {
      session?.end();
      const newSession = new CallSession({
        service: services.calls,
        socket,
        presenceStore,
        propertyId,
        onEnded: handleEnded,
      });
      setSession(newSession);
      await newSession.start();
    }
  });

  return <CurrentCallContext value={{ session, openCall: openCall.run }}>{children}</CurrentCallContext>;
}
