import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAction } from '@/src/hooks/useAction';
import { useDeleteAccount } from '@/src/hooks/useDeleteAccount';
import { useNotificationSettings } from '@/src/hooks/useNotificationSettings';
import { useCurrentUser } from '@/src/hooks/useSession';
import { useSignOut } from '@/src/hooks/useSignOut';

import { LanguageRow } from './LanguageRow';
import { StorageSection } from './StorageSection';
import { PageHeader } from '../layout/PageHeader';
import { PageTitle } from '../layout/PageTitle';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { NoticeBanner } from '../ui/NoticeBanner';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const notifications = useNotificationSettings();
  const openSystemSettings = useAction(() => Linking.openSettings());
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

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
          <ItemRow
            title={t('settings.passkeys.title')}
            subtitle={t('settings.passkeys.hint')}
            leading={<IconTile icon="key" />}
            onPress={() => router.navigate('/settings/passkeys')}
          />
        </RowGroup>
        <Section title={t('settings.thisPhone')}>
          <RowGroup>
            <LanguageRow />
            <SwitchRow
              title={t('settings.notifications')}
              subtitle={t('settings.notificationsHint')}
              leading={<IconTile icon="bell" />}
              value={notifications.isEnabled}
              onChange={notifications.setEnabled}
            />
          </RowGroup>
        </Section>
        {notifications.isDenied && (
          <NoticeBanner
            tone="caution"
            icon="bell-off"
            message={t('settings.notificationsDenied')}
            action={{ label: t('settings.allow'), onPress: openSystemSettings.run }}
          />
        )}
        <StorageSection />
        <RowGroup>
          <ItemRow
            title={t('settings.signOut')}
            leading={<IconTile icon="log-out" />}
            trailing={null}
            onPress={signOut.run}
          />
          <ItemRow
            title={t('settings.deleteAccount')}
            titleColor="critical"
            leading={<IconTile icon="user-x" tone="critical" />}
            trailing={null}
            onPress={deleteAccount.run}
          />
        </RowGroup>
        <AppText variant="caption" color="tertiary" isCentered selectable>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollContent>
    </ScreenContainer>
  );
}
