import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, de, enGB, fr, it, registerTranslation } from 'react-native-paper-dates';

import { DATE_FORMAT } from '@/server/src/rules/calendar-date';
import { getCurrentLocale } from '@/src/i18n';
import { spacingScale } from '@/src/theme/tokens';

import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';

registerTranslation('en', enGB);
registerTranslation('de', de);
registerTranslation('fr', fr);
registerTranslation('it', it);

type Props = { title: string; value: string | null; onSelect: (date: string) => void; onClose: () => void };

export function CalendarSheet({ title, value, onSelect, onClose }: Props): ReactElement {
  return (
    <Sheet hasNestedGestures onClose={onClose}>
      <SheetContent title={title}>
        <View style={styles.calendar}>
          <Calendar
            mode="single"
            locale={getCurrentLocale()}
            startWeekOnMonday
            date={value === null ? undefined : dayjs(value).toDate()}
            onChange={({ date }) => {
              onClose();
              onSelect(dayjs(date).format(DATE_FORMAT));
            }}
          />
        </View>
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 420, marginHorizontal: -spacingScale.md },
});
