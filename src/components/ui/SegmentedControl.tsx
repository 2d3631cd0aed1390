import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/src/services/haptics';
import { colorTokens, radiusScale, sizeScale, spacingScale, type Tone } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type Segment<Value> = { value: Value; label: string; tone?: Tone };

type Props<Value extends string> = {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>): ReactElement {
  function selectSegment(segment: Segment<Value>): void {
    playSelectionHaptic();
    onChange(segment.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {segments.map((segment) => {
          const isSelected = segment.value === value;
          return (
            <Touchable
              key={segment.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectSegment(segment)}
              style={styles.touchArea}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  color={isSelected ? (segment.tone ?? 'primary') : 'tertiary'}
                  numberOfLines={1}
                >
                  {segment.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radiusScale.round,
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.glassFill,
  },
  content: { flexGrow: 1, paddingHorizontal: spacingScale.xs },
  touchArea: { flexGrow: 1, paddingVertical: spacingScale.xs },
  segment: {
    minHeight: sizeScale.chip,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacingScale.sm,
    borderRadius: radiusScale.round,
  },
  selected: { backgroundColor: colorTokens.selected },
});
