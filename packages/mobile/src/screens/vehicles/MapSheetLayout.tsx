import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../../components/map/types';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme';

const MAX_COLLAPSED_WINDOW_FRACTION = 0.45;
// The sheet ignores horizontal drags, which belong to the replay slider.
const VERTICAL_DRAG_THRESHOLD: [number, number] = [-8, 8];

interface MapSheetLayoutProps {
  /** The collapsed sheet's height above the home indicator. A short screen gets less. */
  preferredSheetHeight: number;
  renderMap: (padding: MapPadding) => ReactNode;
  children: ReactNode;
}

/** A map that fills the screen under a scrolling sheet. */
export function MapSheetLayout({ preferredSheetHeight, renderMap, children }: MapSheetLayoutProps) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const collapsedHeight = Math.round(
    Math.min(preferredSheetHeight + insets.bottom, windowHeight * MAX_COLLAPSED_WINDOW_FRACTION),
  );
  const snapPoints = useMemo(() => [collapsedHeight, '98%'], [collapsedHeight]);

  return (
    <View style={styles.layout}>
      {renderMap({ bottom: collapsedHeight })}
      <Sheet snapPoints={snapPoints} activeOffsetY={VERTICAL_DRAG_THRESHOLD}>
        <BottomSheetScrollView
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          {children}
        </BottomSheetScrollView>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, overflow: 'hidden' },
});
