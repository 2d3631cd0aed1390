import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/server/src/rules/limits';
import type { ExistingRecords } from '@/src/domain/imports/import-plan';
import { spacingScale } from '@/src/theme/tokens';

import { FieldFrame } from '../form/FieldFrame';
import { ChipRow } from '../ui/ChipRow';
import { FilterChip } from '../ui/FilterChip';
import { TextInputBox } from '../ui/TextInputBox';

type Props = { value: string; zones: ExistingRecords['zones']; onChange: (name: string) => void };

export function DefaultZoneField({ value, zones, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const accessZones = zones.filter(({ kind }) => kind === 'access');

  return (
    <View style={styles.container}>
      <FieldFrame label={t('imports.defaultZone')}>
        <TextInputBox
          aria-label={t('imports.defaultZone')}
          placeholder={t('zones.namePlaceholder')}
          value={value}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={onChange}
        />
        <ChipRow>
          {accessZones.map(({ id, name }) => (
            <FilterChip key={id} label={name} isSelected={name === value} onPress={() => onChange(name)} />
          ))}
        </ChipRow>
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacingScale.page },
});
