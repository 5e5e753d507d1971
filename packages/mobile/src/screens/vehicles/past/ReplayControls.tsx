import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useFormatters } from '../../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import type { ReplayFrame } from './replay';
import type { Replay } from './useReplay';

interface ReplayControlsProps {
  replay: Replay;
  startMs: number;
  endMs: number;
  frame: ReplayFrame;
}

export function ReplayControls({ replay, startMs, endMs, frame }: ReplayControlsProps) {
  const { colors } = useTheme();
  const { formatSpeed, formatTime } = useFormatters();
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
          accessibilityValue={{ text: formatTime(frame.timeMs) }}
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
          <AppText variant="footnote" color="textSecondary" isTabular maxFontSizeMultiplier={1.2}>
            {formatTime(startMs)}
          </AppText>
          {replay.fraction < 1 && (
            <AppText variant="label" isTabular maxFontSizeMultiplier={1.2}>
              {formatSpeed(frame.speedKmh)}
            </AppText>
          )}
          <AppText variant="footnote" color="textSecondary" isTabular maxFontSizeMultiplier={1.2}>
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
