import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { BackHandler, Platform } from 'react-native';

import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

interface SheetProps extends BottomSheetProps {
  ref?: Ref<BottomSheet | null>;
}

/** The persistent sheet over a map. Above its initial index, Android's back button lowers it first. */
export function Sheet({ ref, index: initialIndex = 0, onChange, ...sheetProps }: SheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const [isRaised, setIsRaised] = useState(false);
  const isFocused = useIsFocused();

  useImperativeHandle<BottomSheet | null, BottomSheet | null>(ref, () => sheetRef.current);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isRaised || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.snapToIndex(initialIndex);
      return true;
    });
    return () => subscription.remove();
  }, [initialIndex, isFocused, isRaised]);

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
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(index, position, type) => {
        setIsRaised(index > initialIndex);
        onChange?.(index, position, type);
      }}
      {...sheetProps}
    />
  );
}
