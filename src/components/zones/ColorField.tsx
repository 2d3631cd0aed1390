import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLOR_HEX_PATTERN, COLOR_SWATCHES, isSameColor } from '@/server/src/rules/colors';
import { normalizeColorInput } from '@/src/domain/colors';
import { playSelectionHaptic } from '@/src/services/haptics';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { ColorSwatch } from './ColorSwatch';
import type { FieldProps } from '../form/FieldFrame';
import { TextField } from '../form/TextField';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output, string | null>,
  'control' | 'name'
> & {
  /** Their swatches are marked. Whether they may be used again is up to the form's schema. */
  usedColors: readonly { name: string; colorHex: string }[];
  onSwatchSelect?: () => void;
};

/** Swatches and a hex input. Validate the value with `buildColorInputSchema`. */
export function ColorField<Values extends FieldValues, Output>({
  control,
  name,
  usedColors,
  onSwatchSelect,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const selectedColor = normalizeColorInput(field.value);
  const previewColor = COLOR_HEX_PATTERN.test(selectedColor) ? selectedColor : colorTokens.transparent;

  function selectSwatch(colorHex: string): void {
    playSelectionHaptic();
    field.onChange(colorHex);
    onSwatchSelect?.();
  }

  return (
    <>
      <TextField
        control={control}
        name={name}
        label={t('terms.field.colorHex')}
        hint={t('zones.color.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        leading={<View style={[styles.preview, { backgroundColor: previewColor }]} />}
      />
      <SurfaceCard style={styles.card}>
        <View role="radiogroup" aria-label={t('zones.color.swatches')} style={styles.swatches}>
          {COLOR_SWATCHES.map((colorHex) => (
            <ColorSwatch
              key={colorHex}
              colorHex={colorHex}
              usedByName={usedColors.find((used) => isSameColor(used.colorHex, colorHex))?.name}
              isSelected={colorHex === selectedColor}
              onPress={() => selectSwatch(colorHex)}
            />
          ))}
        </View>
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: spacingScale.xl,
    height: spacingScale.xl,
    borderRadius: radiusScale.round,
    borderWidth: 1,
    borderColor: colorTokens.controlBorder,
  },
  card: { padding: spacingScale.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
});
