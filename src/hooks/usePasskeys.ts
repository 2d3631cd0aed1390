import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import type { Passkey } from '@/src/api/generated/types.gen';
import { deletePasskey, getPasskeys } from '@/src/api/passkey-routes';
import { registerPasskey } from '@/src/application/passkeys';

import { type Action, useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useCurrentUser } from './useSession';

type PasskeyManagement = {
  query: UseQueryResult<Passkey[]>;
  addPasskey: Action;
  removePasskey: Action<Passkey>;
};

/** Passkeys are read from the server, so this needs a connection. */
export function usePasskeys(): PasskeyManagement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const user = useCurrentUser();
  const { showDialog } = useFeedback();
  const query = useQuery({
    queryKey: ['passkeys', user.id],
    queryFn: async () => (await getPasskeys(runtime.apiClient)).passkeys,
  });

  const addPasskey = useAction(async () => {
    await registerPasskey(runtime, Constants.deviceName || t('settings.passkeys.defaultName'));
    await query.refetch();
  });

  const removePasskey = useAction(async ({ id, name }: Passkey) => {
    const isConfirmed = await showDialog({
      title: t('settings.passkeys.removeTitle', { name }),
      message: t('settings.passkeys.removeMessage'),
      confirmLabel: t('settings.passkeys.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePasskey(runtime.apiClient, id);
      await query.refetch();
    }
  });

  return { query, addPasskey, removePasskey };
}
