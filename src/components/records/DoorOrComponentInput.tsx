import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkOption } from '@/src/database/repositories/link-options';
import { useLinkOptions } from '@/src/hooks/useLinks';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { joinDetails } from '@/src/i18n/format';

import { ENTITY_ICONS } from './entity-icons';
import { SelectInput } from '../form/SelectInput';
import { IconTile } from '../ui/IconTile';
import type { Option } from '../ui/OptionSheet';

export type DoorOrComponent = { entity: 'door' | 'component'; id: string };

type Props = { selectedId: string | null; onChange: (selection: DoorOrComponent | null) => void };

export function DoorOrComponentInput({ selectedId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const doors = useLinkOptions(property.id, 'door');
  const components = useLinkOptions(property.id, 'component');

  function buildOptions(entity: DoorOrComponent['entity'], records: LinkOption[]): Option<string>[] {
    const entityLabel = t(`terms.entity.${entity}`);
    const leading = <IconTile icon={ENTITY_ICONS[entity]} />;
    return records.map(({ id, label, detail }) => ({
      value: id,
      label,
      description: joinDetails(entityLabel, detail),
      leading,
    }));
  }

  function handleChange(id: string | null): void {
    const entity = doors.some((door) => door.id === id) ? 'door' : 'component';
    onChange(id === null ? null : { entity, id });
  }

  return (
    <SelectInput
      label={t('terms.doorOrComponent')}
      icon="link"
      emptyLabel={t('common.none')}
      options={[...buildOptions('door', doors), ...buildOptions('component', components)]}
      value={selectedId}
      onChange={handleChange}
    />
  );
}
