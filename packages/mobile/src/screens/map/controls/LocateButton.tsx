import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';

interface LocateButtonProps {
  /** The top of the sheet, in points from the top of the screen. */
  sheetPosition: SharedValue<number>;
  restingSheetPosition: number;
  restingSheetHeight: number;
  onPress: () => void;
}

/** The button follows the sheet down, and a raised sheet covers it. */
export function LocateButton({
  sheetPosition,
  restingSheetPosition,
  restingSheetHeight,
  onPress,
}: LocateButtonProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, sheetPosition.get() - restingSheetPosition) }],
  }));

  return (
    <Animated.View
      style={[styles.button, { bottom: restingSheetHeight + spacing.md }, positionStyle]}
    >
      <IconButton
        icon={LocateFixed}
        variant="floating"
        color="accent"
        label="Show my location"
        onPress={onPress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.screen },
});
