import type { KeyGroupRow } from '@/src/database/repositories/key-groups';
import type { ZoneRow } from '@/src/database/repositories/zones';

import { ColorDot } from '../ui/ColorDot';
import type { Option } from '../ui/OptionSheet';

export function buildColorOptions(records: readonly (ZoneRow | KeyGroupRow)[]): Option<string>[] {
  return records.map(({ id, name, colorHex }) => ({
    value: id,
    label: name,
    leading: <ColorDot colorHex={colorHex} />,
  }));
}
