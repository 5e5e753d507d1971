import { StyleSheet, View } from 'react-native';

import { toneColors, type ColorName, type Tone } from '../theme';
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

/** The right-hand column of a row: a time or countdown above a coloured status. */
export function TimeStatus({ time, timeColor, status }: TimeStatusProps) {
  return (
    <View style={styles.column}>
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
  column: { alignItems: 'flex-end', gap: 1 },
});
