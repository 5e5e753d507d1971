import moment from 'moment';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { DateRange } from '../../helpers/dateRange';
import { createThemedStyles, DISABLED_OPACITY, PRESSED_OPACITY, radii } from '../../theme';

const CIRCLE_SIZE = 38;

interface CalendarDayProps {
  date: string;
  range: DateRange;
  today: string;
  onPress: (date: string) => void;
}

export function CalendarDay({ date, range, today, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const day = moment.utc(date);
  const isStart = date === range.from;
  const isEnd = date === range.to;
  const isEndpoint = isStart || isEnd;
  const isInRange = date >= range.from && date <= range.to;
  const isDisabled = date > today;
  const idleColor = date === today ? 'accent' : 'textPrimary';

  return (
    <Pressable
      role="checkbox"
      aria-label={day.format('dddd, MMMM D, YYYY')}
      aria-checked={isInRange}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={({ pressed }) => [
        styles.day,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isInRange && <View style={[styles.band, isStart && styles.start, isEnd && styles.end]} />}
      <View style={[styles.circle, isEndpoint && styles.endpoint]}>
        <AppText
          variant={isEndpoint || date === today ? 'headline' : 'body'}
          color={isEndpoint ? 'onAccent' : idleColor}
          isTabular
          maxFontSizeMultiplier={1.4}
        >
          {day.date()}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: CIRCLE_SIZE,
    backgroundColor: colors.accentTint,
  },
  start: { left: '50%' },
  end: { right: '50%' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  endpoint: { backgroundColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
}));
