import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPropertyPath } from '@/src/domain/routes';
import { useCallAction } from '@/src/hooks/useCall';
import { useImportAction } from '@/src/hooks/useImportAction';
import { useLeaveProperty } from '@/src/hooks/useLeaveProperty';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { MenuButton } from '../ui/MenuButton';

export function PropertyMenu(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const callAction = useCallAction();
  const importAction = useImportAction();
  const leaveProperty = useLeaveProperty();

  function openScreen(subpath: string): void {
    router.navigate(getPropertyPath(property.id, subpath));
  }

  return (
    <MenuButton
      title={property.name}
      actions={[
        callAction,
        { label: t('properties.details'), icon: 'home', onPress: () => openScreen('details') },
        { label: t('members.title'), icon: 'users', onPress: () => openScreen('members') },
        { label: t('reports.title'), icon: 'share', onPress: () => openScreen('exports') },
        importAction ?? false,
        { label: t('history.deleted.title'), icon: 'trash-2', onPress: () => openScreen('recently-deleted') },
        { label: t('members.leave'), icon: 'log-out', isDestructive: true, onPress: leaveProperty.run },
      ]}
    />
  );
}
