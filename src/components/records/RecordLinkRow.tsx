import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordPath, type RoutableEntity } from '@/src/domain/routes';
import { joinDetails } from '@/src/i18n/format';

import { ENTITY_ICONS } from './entity-icons';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';

type Props = {
  entity: RoutableEntity;
  record: { id: string; scopeId: string };
  title: string;
  detail?: string;
  /** Omits the entity's name, which the section's header already shows. */
  isGrouped?: boolean;
};

export function RecordLinkRow({ entity, record, title, detail, isGrouped }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemRow
      title={title}
      subtitle={joinDetails(!isGrouped && t(`terms.entity.${entity}`), detail)}
      leading={<IconTile icon={ENTITY_ICONS[entity]} />}
      onPress={() => router.navigate(getRecordPath(record.scopeId, entity, record.id))}
    />
  );
}
