import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  shadows,
  spacing,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Raises the control, for use over a map. */
  isFloating?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFloating = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, isFloating && styles.floatingTrack]} />
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.segment,
                isFloating && styles.floatingSegment,
                isSelected && styles.selected,
              ]}
            >
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <AppText variant="label" color={color} maxFontSizeMultiplier={1.5} numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', paddingHorizontal: 3 },
  // The track is drawn inside the group, so that it can be shorter than the touch targets.
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  floatingTrack: {
    top: 0,
    bottom: 0,
    backgroundColor: colors.surfaceFloating,
    ...shadows.floating,
  },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  segment: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  floatingSegment: { minHeight: 38 },
  selected: { backgroundColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));
