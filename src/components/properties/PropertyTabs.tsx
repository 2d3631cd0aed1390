import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useReminderCounts } from '@/src/hooks/useReminders';
import { colorTokens } from '@/src/theme/tokens';

import { PropertyHeader } from './PropertyHeader';
import { FloatingTabBar, type TabDefinition } from '../layout/FloatingTabBar';
import { NotFoundScreen } from '../layout/NotFoundScreen';
import { ScreenContainer } from '../layout/ScreenContainer';
import { TabScene } from '../layout/TabScene';

export function PropertyTabs(): ReactElement {
  const { t } = useTranslation();
  const { property, isAvailable } = useCurrentProperty();
  const { overdue = 0, due = 0 } = useReminderCounts(property.id) ?? {};
  const tabs: TabDefinition[] = [
    { name: 'measures', label: t('terms.tab.measures'), icon: 'shield' },
    { name: 'documents', label: t('terms.tab.documents'), icon: 'file-text' },
    { name: 'zones', label: t('terms.tab.zones'), icon: 'grid' },
    { name: 'reminders', label: t('terms.tab.reminders'), icon: 'bell', badgeCount: overdue + due },
    { name: 'tickets', label: t('terms.tab.tickets'), icon: 'message-square' },
  ];

  if (!isAvailable) {
    return <NotFoundScreen />;
  }
  return (
    <ScreenContainer>
      <PropertyHeader />
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={({ state, navigation }) => (
          <FloatingTabBar state={state} navigation={navigation} tabs={tabs} />
        )}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} initialParams={{ propertyId: property.id }} />
        ))}
      </Tabs>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colorTokens.transparent },
});
