import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { calculateOnTimePercent, type ReminderCounts } from '@/src/domain/reminder-status';
import { colorTokens, getTint } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';

const VIEW_BOX_SIZE = 100;
const STROKE_WIDTH = 8;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

type Props = { counts: ReminderCounts; isLarge?: boolean };

export function OnTimeRing({ counts, isLarge }: Props): ReactElement {
  const { t } = useTranslation();
  const percent = calculateOnTimePercent(counts);
  const percentText = t('reminders.percent', { percent });
  const size = isLarge ? 70 : 56;

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.labelAndValue', { label: t('reminders.onTimeLabel'), value: percentText })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...CIRCLE_PROPS} stroke={getTint(colorTokens.critical, 0.35)} />
        {percent > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colorTokens.positive}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant={isLarge ? 'rowTitle' : 'label'} maxFontSizeMultiplier={1}>
        {percentText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
