import { useKeyGroups } from '@/src/hooks/useKeyGroups';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useZones } from '@/src/hooks/useZones';

import type { Option } from '../ui/OptionSheet';
import { buildColorOptions } from '../zones/color-options';

type DoorOptions = Record<'accessZoneOptions' | 'compartmentOptions' | 'keyGroupOptions', Option<string>[]>;

/** The zones and key groups that a door of the current property can refer to. */
export function useDoorOptions(): DoorOptions {
  const { property } = useCurrentProperty();
  const { data: zones = [] } = useZones(property.id);
  const { data: keyGroups = [] } = useKeyGroups(property.id);
  return {
    accessZoneOptions: buildColorOptions(zones.filter((zone) => zone.kind === 'access')),
    compartmentOptions: buildColorOptions(zones.filter((zone) => zone.kind === 'fire_compartment')),
    keyGroupOptions: buildColorOptions(keyGroups),
  };
}
