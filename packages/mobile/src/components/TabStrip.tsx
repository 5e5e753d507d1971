import { Pressable, ScrollView, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from '../theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';

interface TabStripProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs below a screen header. They scroll when large text makes them too wide. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isLargeText}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Pressable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={({ pressed }) => [
                styles.tab,
                isLargeText && styles.spacedTab,
                pressed && styles.pressed,
              ]}
            >
              <View style={[styles.label, isSelected && styles.selectedLabel]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'accent' : 'textSecondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.5}
                >
                  {tab.label}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.separator },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  spacedTab: { paddingHorizontal: spacing.md },
  label: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedLabel: { borderBottomColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));
