import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findUnusedColor } from '@/server/src/rules/colors';
import { zKeyGroupPayload } from '@/src/api/generated/zod.gen';
import type { KeyGroupRow } from '@/src/database/repositories/key-groups';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useSaveRecord } from '@/src/hooks/useSaveRecord';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';
import { buildColorInputSchema } from '../zones/color-input-schema';
import { ColorField } from '../zones/ColorField';

/** Without `keyGroup` the form creates one. `keyGroups` are all of the property's key groups. */
type Props = { keyGroup?: KeyGroupRow; keyGroups: readonly KeyGroupRow[] };

export function KeyGroupForm({ keyGroup, keyGroups }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(
    zKeyGroupPayload.extend({ colorHex: buildColorInputSchema() }),
    keyGroup ?? { name: '', colorHex: findUnusedColor(keyGroups.map(({ colorHex }) => colorHex)) },
  );
  const { control } = form;
  const submit = useFormSubmit(form, useSaveRecord('keyGroup', keyGroup, navigateBack));

  return (
    <FormScreen
      title={t(keyGroup ? 'zones.keyGroups.edit' : 'zones.keyGroups.create')}
      control={control}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="name"
        label={t('terms.field.name')}
        placeholder={t('zones.keyGroups.namePlaceholder')}
      />
      <ColorField
        control={control}
        name="colorHex"
        usedColors={keyGroups.filter(({ id }) => id !== keyGroup?.id)}
      />
    </FormScreen>
  );
}
