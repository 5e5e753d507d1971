import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { type DateRange, getMonthWeeks } from '../../helpers/dateRange';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { CalendarDay } from './CalendarDay';

interface RangeCalendarProps {
  /** Any date of the month to show. */
  month: string;
  range: DateRange;
  /** The last date that can be selected. */
  today: string;
  onChangeMonth: (month: string) => void;
  onSelectDate: (date: string) => void;
}

export function RangeCalendar({
  month,
  range,
  today,
  onChangeMonth,
  onSelectDate,
}: RangeCalendarProps) {
  const moveMonth = (monthCount: number) =>
    onChangeMonth(moment.utc(month).add(monthCount, 'months').format('YYYY-MM-DD'));

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <AppText role="heading" aria-live="polite" variant="headline" style={styles.cell}>
          {moment.utc(month).format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          color="accent"
          label="Previous month"
          onPress={() => moveMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          color="accent"
          label="Next month"
          isDisabled={moment.utc(month).isSameOrAfter(moment.utc(today), 'month')}
          onPress={() => moveMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {moment.weekdaysShort().map(name => (
          <AppText
            key={name}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {name}
          </AppText>
        ))}
      </View>
      {getMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekday) =>
            date ? (
              <CalendarDay
                key={date}
                date={date}
                range={range}
                today={today}
                onPress={onSelectDate}
              />
            ) : (
              <View key={weekday} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point cells fit a 320-point screen.
  calendar: { paddingHorizontal: 6, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.screen - 6 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  week: { height: MIN_TOUCH_SIZE, flexDirection: 'row' },
  cell: { flex: 1 },
});
