import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useFormatters } from '../../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import type { Replay } from './useReplay';

interface ReplayControlsProps {
  replay: Replay;
  startMs: number;
  endMs: number;
  currentMs: number;
}

export function ReplayControls({ replay, startMs, endMs, currentMs }: ReplayControlsProps) {
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  return (
    <View style={styles.controls}>
      <IconButton
        icon={replay.isPlaying ? Pause : Play}
        variant="filled"
        iconSize={18}
        isIconSolid
        label={replay.isPlaying ? 'Pause replay' : 'Play replay'}
        onPress={replay.togglePlayback}
      />
      <View style={styles.scrubber}>
        <Slider
          accessibilityLabel="Replay time"
          accessibilityValue={{ text: formatTime(currentMs) }}
          aria-valuenow={Math.round(replay.fraction * 100)}
          value={replay.fraction}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          onSlidingStart={replay.pausePlayback}
          onValueChange={replay.seekTo}
          style={styles.slider}
        />
        <View style={styles.times}>
          <AppText variant="footnote" color="textSecondary" isTabular maxFontSizeMultiplier={1.5}>
            {formatTime(startMs)}
          </AppText>
          <AppText variant="footnote" color="textSecondary" isTabular maxFontSizeMultiplier={1.5}>
            {formatTime(endMs)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
  },
  scrubber: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
});
