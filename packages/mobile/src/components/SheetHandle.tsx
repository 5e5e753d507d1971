import { useBottomSheet, type BottomSheetHandleProps } from '@gorhom/bottom-sheet';
import { Pressable, View } from 'react-native';

import { createThemedStyles, radii } from '../theme';

/** The drag handle. It is also a button, for users who cannot drag. */
export function SheetHandle({ animatedIndex }: BottomSheetHandleProps) {
  const styles = useStyles();
  const { collapse, expand } = useBottomSheet();

  const toggleSheet = () => (animatedIndex.get() < 0.5 ? expand() : collapse());

  return (
    <Pressable
      role="button"
      aria-label="Expand or collapse panel"
      hitSlop={10}
      onPress={toggleSheet}
      style={styles.handle}
    >
      <View style={styles.indicator} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: { height: 24, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.outline },
}));
