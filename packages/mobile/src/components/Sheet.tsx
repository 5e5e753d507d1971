import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useCallback, useImperativeHandle, useRef, useState, type Ref } from 'react';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { createThemedStyles, radii, shadows } from '../theme';
import { SheetHandle } from './SheetHandle';

interface SheetProps extends BottomSheetProps {
  ref?: Ref<BottomSheet | null>;
  snapPoints: (string | number)[];
}

/** The persistent sheet over a map. Above its initial index, Android's back button lowers it first. */
export function Sheet({ ref, index: initialIndex = 0, onChange, ...sheetProps }: SheetProps) {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const [isRaised, setIsRaised] = useState(false);
  const snapPointCount = sheetProps.snapPoints.length;
  const renderHandle = useCallback(
    () => <SheetHandle snapPointCount={snapPointCount} />,
    [snapPointCount],
  );

  useImperativeHandle<BottomSheet | null, BottomSheet | null>(ref, () => sheetRef.current);
  useAndroidBack(isRaised, () => sheetRef.current?.snapToIndex(initialIndex));

  return (
    <BottomSheet
      ref={sheetRef}
      index={initialIndex}
      // The library's default makes the sheet one accessibility element, which hides its content.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      style={styles.sheet}
      backgroundComponent={null}
      handleComponent={renderHandle}
      onChange={(index, position, type) => {
        setIsRaised(index > initialIndex);
        onChange?.(index, position, type);
      }}
      {...sheetProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
    ...shadows.sheet,
  },
}));
