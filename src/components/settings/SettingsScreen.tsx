import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/src/hooks/useSession';
import { useSignOut } from '@/src/hooks/useSignOut';

import { PageHeader } from '../layout/PageHeader';
import { PageTitle } from '../layout/PageTitle';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { PillButton } from '../ui/PillButton';
import { RowGroup } from '../ui/RowGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useSignOut();

  return (
    <ScreenContainer>
      <PageHeader />
      <PageTitle title={t('settings.title')} />
      <ScrollContent>
        <RowGroup>
          <ItemRow
            title={user.displayName}
            subtitle={user.email}
            leading={<InitialsAvatar name={user.displayName} />}
            onPress={() => router.navigate('/settings/profile')}
          />
        </RowGroup>
        <PillButton label={t('settings.signOut')} icon="log-out" variant="secondary" onPress={signOut.run} />
      </ScrollContent>
    </ScreenContainer>
  );
}
