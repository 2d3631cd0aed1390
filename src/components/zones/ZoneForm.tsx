import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findUnusedColor, isSameColor } from '@/server/src/rules/colors';
import { ZONE_KINDS } from '@/server/src/rules/enums';
import { zZonePayload } from '@/src/api/generated/zod.gen';
import type { ZoneRow, ZoneWithDoorCount } from '@/src/database/repositories/zones';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useSaveRecord } from '@/src/hooks/useSaveRecord';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

import { buildColorInputSchema } from './color-input-schema';
import { ColorField } from './ColorField';
import { FormScreen } from '../form/FormScreen';
import { SegmentedField } from '../form/SegmentedField';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';

/** Without `zone` the form creates one. `zones` are all of the property's zones. */
type Props = { zone?: ZoneWithDoorCount; zones: readonly ZoneRow[] };

export function ZoneForm({ zone, zones }: Props): ReactElement {
  const { t } = useTranslation();
  const otherZones = zones.filter(({ id }) => id !== zone?.id);
  const colorHex = buildColorInputSchema().superRefine((value, context) => {
    const otherZone = otherZones.find((candidate) => isSameColor(candidate.colorHex, value));
    if (otherZone) {
      context.addIssue(t('zones.color.taken', { name: otherZone.name }));
    }
  });
  const form = useSchemaForm(
    zZonePayload.extend({ colorHex }),
    zone ?? { name: '', kind: 'access', colorHex: findUnusedColor(zones.map((other) => other.colorHex)) },
  );
  const { control } = form;
  const submit = useFormSubmit(form, useSaveRecord('zone', zone, navigateBack));

  return (
    <FormScreen title={t(zone ? 'zones.edit' : 'zones.create')} control={control} onSubmit={submit}>
      <TextField
        control={control}
        name="name"
        label={t('terms.field.name')}
        placeholder={t('zones.namePlaceholder')}
      />
      {!zone?.doorCount && (
        <SegmentedField
          control={control}
          name="kind"
          label={t('terms.field.kind')}
          segments={ZONE_KINDS.map((value) => ({ value, label: t(`terms.zoneKind.${value}`) }))}
        />
      )}
      <ColorField
        control={control}
        name="colorHex"
        usedColors={otherZones}
        onSwatchSelect={() => form.trigger('colorHex')}
      />
    </FormScreen>
  );
}
