import moment from 'moment';
import { Pressable } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles, PRESSED_OPACITY, radii, spacing } from '../../theme';

interface DateFieldProps {
  label: string;
  date: string;
  /** Whether the next tap on the calendar sets this date. */
  isActive: boolean;
  onPress: () => void;
}

export function DateField({ label, date, isActive, onPress }: DateFieldProps) {
  const styles = useStyles();
  const value = moment.utc(date).format('MMM D, YYYY');
  return (
    <Pressable
      role="radio"
      aria-label={`${label} ${value}`}
      aria-checked={isActive}
      onPress={onPress}
      style={({ pressed }) => [styles.field, isActive && styles.active, pressed && styles.pressed]}
    >
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.4}
        color={isActive ? 'accent' : 'textSecondary'}
      >
        {label}
      </AppText>
      <AppText variant="headline" maxFontSizeMultiplier={1.4}>
        {value}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceMuted,
  },
  active: { borderColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));
