import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReminderFormOutput, ReminderFormValues } from '@/src/domain/reminder-form';
import { ALL_DOORS_GROUP_ID, type DoorGroup } from '@/src/hooks/useDoorGroups';
import { joinDetails } from '@/src/i18n/format';

import { FieldFrame } from '../form/FieldFrame';
import { SelectField } from '../form/SelectField';
import { type DoorOrComponent, DoorOrComponentInput } from '../records/DoorOrComponentInput';
import { ColorDot } from '../ui/ColorDot';
import type { Option } from '../ui/OptionSheet';
import { SegmentedControl } from '../ui/SegmentedControl';

type Props = {
  control: Control<ReminderFormValues, unknown, ReminderFormOutput>;
  /** Without groups, only a single door or component can be chosen. */
  doorGroups: DoorGroup[];
  /** How many doors of the chosen group get a reminder. */
  newDoorCount: number;
};

export function ReminderTargetFields({ control, doorGroups, newDoorCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'targetType' });
  const { field: idField } = useController({ control, name: 'targetId' });
  const { field: groupField } = useController({ control, name: 'doorGroupId' });
  const selectedGroup = doorGroups.find((group) => group.id === groupField.value);
  const skippedCount = (selectedGroup?.doorIds.length ?? 0) - newDoorCount;

  function setTarget(target: DoorOrComponent | null): void {
    typeField.onChange(target?.entity ?? 'none');
    idField.onChange(target?.id ?? null);
  }

  function buildGroupOption({ id, label, doorIds, zone }: DoorGroup): Option<string> {
    return {
      value: id,
      label,
      description: joinDetails(
        zone && t(`terms.zoneKind.${zone.kind}`),
        t('reminders.form.doorCount', { count: doorIds.length }),
      ),
      leading: zone && <ColorDot colorHex={zone.colorHex} />,
    };
  }

  return (
    <>
      {doorGroups.length > 0 && (
        <FieldFrame label={t('reminders.form.appliesTo')}>
          <SegmentedControl
            label={t('reminders.form.appliesTo')}
            segments={[
              { value: 'single', label: t('reminders.form.singleTarget') },
              { value: 'group', label: t('reminders.form.manyDoors') },
            ]}
            value={groupField.value === null ? 'single' : 'group'}
            onChange={(mode) =>
              groupField.onChange(mode === 'single' ? null : (groupField.value ?? ALL_DOORS_GROUP_ID))
            }
          />
        </FieldFrame>
      )}
      {groupField.value === null ? (
        <DoorOrComponentInput selectedId={idField.value} onChange={setTarget} />
      ) : (
        <SelectField
          control={control}
          name="doorGroupId"
          label={t('reminders.form.doors')}
          hint={
            skippedCount > 0
              ? t('reminders.form.skippedDoors', { count: skippedCount })
              : t('reminders.form.eachDoorHint')
          }
          options={doorGroups.map(buildGroupOption)}
        />
      )}
    </>
  );
}
