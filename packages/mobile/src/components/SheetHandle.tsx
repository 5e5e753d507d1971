import { useBottomSheet } from '@gorhom/bottom-sheet';
import { Pressable, View } from 'react-native';

import { createThemedStyles, radii } from '../theme';

interface SheetHandleProps {
  snapPointCount: number;
}

/** The drag handle. A tap moves to the next snap point, for users who cannot drag. */
export function SheetHandle({ snapPointCount }: SheetHandleProps) {
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Expand or collapse panel"
      hitSlop={10}
      onPress={() => snapToIndex((Math.round(animatedIndex.get()) + 1) % snapPointCount)}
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
