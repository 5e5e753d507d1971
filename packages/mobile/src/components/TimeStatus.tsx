import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing, toneColors, type ColorName, type Tone } from '../theme';
import { AppText } from './AppText';

export interface Status {
  label: string;
  tone: Tone;
}

interface TimeStatusProps {
  time: string | null;
  timeColor?: ColorName;
  status?: Status | null;
}

/** A time or countdown above a coloured status, or beside it once large text stacks the row. */
export function TimeStatus({ time, timeColor, status }: TimeStatusProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.row : styles.column}>
      {time !== null && (
        <AppText variant="headline" color={timeColor} isTabular maxFontSizeMultiplier={1.5}>
          {time}
        </AppText>
      )}
      {status && (
        <AppText
          variant="footnote"
          color={toneColors[status.tone].foreground}
          align="right"
          isTabular
          maxFontSizeMultiplier={1.5}
        >
          {status.label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  column: { alignItems: 'flex-end', gap: 1 },
});
