import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '../../../components/IconButton';
import { VEHICLE_NOUNS } from '../../../helpers/wording';
import { useMode } from '../../../hooks/useMode';
import { spacing } from '../../../theme';

interface CameraButtonsProps {
  /** The top of the sheet, in points from the top of the screen. */
  sheetPosition: SharedValue<number>;
  restingSheetPosition: number;
  restingSheetHeight: number;
  onFit?: () => void;
  onLocate?: () => void;
}

/** The buttons follow the sheet down, and a raised sheet covers them. */
export function CameraButtons({
  sheetPosition,
  restingSheetPosition,
  restingSheetHeight,
  onFit,
  onLocate,
}: CameraButtonsProps) {
  const { mode } = useMode();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, sheetPosition.get() - restingSheetPosition) }],
  }));

  return (
    <Animated.View
      style={[styles.buttons, { bottom: restingSheetHeight + spacing.md }, positionStyle]}
    >
      {onFit && (
        <IconButton
          icon={Scan}
          variant="floating"
          label={`Show all ${VEHICLE_NOUNS[mode].plural}`}
          onPress={onFit}
        />
      )}
      {onLocate && (
        <IconButton
          icon={LocateFixed}
          variant="floating"
          color="accent"
          label="Show my location"
          onPress={onLocate}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: spacing.screen, gap: spacing.sm },
});
