import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ComponentRow } from '@/src/database/repositories/components';
import { getRecordPath } from '@/src/domain/routes';
import { joinDetails } from '@/src/i18n/format';

import { TargetRow } from '../doors/TargetRow';
import { IconTile } from '../ui/IconTile';

type Props = { component: ComponentRow };

export function ComponentListItem({ component }: Props): ReactElement {
  return (
    <TargetRow
      target={component}
      title={component.name}
      subtitle={joinDetails(component.kind, component.location)}
      leading={<IconTile icon="box" />}
      onPress={() => router.navigate(getRecordPath(component.propertyId, 'component', component.id))}
    />
  );
}
