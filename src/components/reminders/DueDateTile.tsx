import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReminderStatus } from '@/src/domain/reminder-status';
import { formatCalendarDate } from '@/src/i18n/format';
import { colorTokens, getTint, radiusScale } from '@/src/theme/tokens';

import { TONE_BY_REMINDER_STATUS } from './status-appearance';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const MAX_TEXT_SCALE = 1.2;

type Props = { nextDue: string; status: ReminderStatus };

export function DueDateTile({ nextDue, status }: Props): ReactElement {
  const tone = TONE_BY_REMINDER_STATUS[status];
  return (
    <View style={[styles.tile, { backgroundColor: getTint(colorTokens[tone]) }]}>
      {status === 'paused' ? (
        <Icon name="pause" color={tone} />
      ) : (
        <>
          <AppText variant="badge" color={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {formatCalendarDate(nextDue, 'month')}
          </AppText>
          <AppText variant="heading" color={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {formatCalendarDate(nextDue, 'day')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 50,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radiusScale.tile,
  },
});
