import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ModalSheet } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import {
  countDays,
  type DateRange,
  formatRangeSelection,
  getRangeError,
  MAX_RANGE_DAYS,
  type RangeSelection,
  resolveRange,
} from '../../helpers/dateRange';
import { formatCount } from '../../helpers/wording';
import { spacing } from '../../theme';
import { DateField } from './DateField';
import { RangeCalendar } from './RangeCalendar';
import { useToday } from './useToday';

const PRESET_DAY_COUNTS = [1, 7, 30, MAX_RANGE_DAYS];

interface RangePickerProps {
  selection: RangeSelection;
  onSelect: (selection: RangeSelection) => void;
  onClose: () => void;
}

export function RangePicker({ selection, onSelect, onClose }: RangePickerProps) {
  const today = useToday();
  const [range, setRange] = useState(resolveRange(selection, today));
  const [activeField, setActiveField] = useState<keyof DateRange>('from');
  const [visibleMonth, setVisibleMonth] = useState(range.to);
  const error = getRangeError(range);

  const applySelection = (newSelection: RangeSelection) => {
    onSelect(newSelection);
    onClose();
  };

  const activateField = (field: keyof DateRange) => {
    setActiveField(field);
    setVisibleMonth(range[field]);
  };

  // A date before the start begins a new range, so the end is never before the start.
  const selectDate = (date: string) => {
    if (activeField === 'from' || date < range.from) {
      setRange({ from: date, to: date > range.to ? date : range.to });
      setActiveField('to');
    } else {
      setRange({ from: range.from, to: date });
      setActiveField('from');
    }
  };

  return (
    <ModalSheet isVisible title="Date range" onClose={onClose}>
      <ScrollView>
        <ChipRow>
          {PRESET_DAY_COUNTS.map(dayCount => (
            <Chip
              key={dayCount}
              role="radio"
              label={formatRangeSelection(dayCount, today)}
              isSelected={range.to === today && countDays(range) === dayCount}
              onPress={() => applySelection(dayCount)}
            />
          ))}
        </ChipRow>
        <View style={styles.fields}>
          <DateField
            label="From"
            date={range.from}
            isActive={activeField === 'from'}
            onPress={() => activateField('from')}
          />
          <DateField
            label="To"
            date={range.to}
            isActive={activeField === 'to'}
            onPress={() => activateField('to')}
          />
        </View>
        <RangeCalendar
          month={visibleMonth}
          range={range}
          today={today}
          onChangeMonth={setVisibleMonth}
          onSelectDate={selectDate}
        />
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.status}>
          {error ? (
            <Notice tone="critical" message={error} />
          ) : (
            <AppText variant="footnote" color="textSecondary" align="center" isTabular>
              {`${formatCount(countDays(range), 'day')} selected · up to ${MAX_RANGE_DAYS} days`}
            </AppText>
          )}
        </View>
        <Button label="Apply" isDisabled={error !== null} onPress={() => applySelection(range)} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  // As tall as the notice, so that the calendar does not move when the notice appears.
  status: { minHeight: 42, justifyContent: 'center' },
});
