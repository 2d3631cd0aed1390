import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canEditRecord } from '@/server/src/rules/permissions';
import { type FieldEntry, pickChangedValues } from '@/src/domain/history';
import type { NamesById } from '@/src/domain/record-fields';
import { useScopeActor } from '@/src/hooks/useProperties';
import { type HistoryTarget, useRestoreValues } from '@/src/hooks/useRecordHistory';
import { sizeScale, textStyles } from '@/src/theme/tokens';

import { PillButton } from '../ui/PillButton';

type Props = { target: HistoryTarget; entry: FieldEntry; namesById: NamesById };

/** Renders nothing when the role may not edit the record, or the field already has the earlier value. */
export function RestoreValueButton({ target, entry, namesById }: Props): ReactElement | null {
  const { t } = useTranslation();
  const actor = useScopeActor();
  const restore = useRestoreValues(target, namesById);
  const values = pickChangedValues(target.record, entry.previousValues);

  if (!(entry.field in values) || !canEditRecord(actor, target.entity, target.record)) {
    return null;
  }
  return (
    <PillButton
      variant="link"
      label={t('history.restore')}
      accessibilityLabel={t('history.restoreNamed', { name: t(`terms.field.${entry.field}`) })}
      onPress={() => restore.run(values)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch area while taking the height of one line.
  button: { marginVertical: (textStyles.bodyStrong.lineHeight - sizeScale.touchTarget) / 2 },
});
