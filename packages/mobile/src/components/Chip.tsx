import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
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

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Use `checkbox` for an independent filter and `radio` for one of an exclusive set. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIcon;
  dotColor?: string;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
  /** Raises the chip, for use over a map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  dotColor,
  hasMenu = false,
  isFloating = false,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textPrimary';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {dotColor !== undefined && (
          <View
            style={[styles.dot, { backgroundColor: dotColor }, isSelected && styles.selectedDot]}
          />
        )}
        {icon && <Icon icon={icon} size={15} color={color} />}
        <AppText
          variant="label"
          color={color}
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasMenu && <Icon icon={ChevronDown} size={15} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  floating: { backgroundColor: colors.surfaceFloating, ...shadows.floating },
  selected: { backgroundColor: colors.accent },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  selectedDot: { backgroundColor: colors.onAccent },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
}));
