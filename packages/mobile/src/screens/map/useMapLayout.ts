import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

export const SHEET_INDEXES = { lowered: 0, resting: 1, raised: 2 };

/** The header row and the chips. */
const CONTROLS_HEIGHT = 96;
/** The handle and the search field. */
const LOWERED_SHEET_HEIGHT = 84;
/** Fits the vehicle card, or two list rows, at the default text size. */
const RESTING_SHEET_HEIGHT = 272;
/** On a short screen or with large text the list shows one row, which leaves more of the map. */
const SHORT_SCREEN = { maxHeight: 680, listSheetHeight: 184 };
const MAX_RESTING_SHEET_FRACTION = 0.55;

/** Divides the screen's `height` between the controls, the visible map and the sheet. */
export function useMapLayout(height: number, isListShown: boolean) {
  const safeAreaTop = useSafeAreaInsets().top;
  const sheetScale = (1 + Math.max(1, useWindowDimensions().fontScale)) / 2;
  const isLargeText = useIsLargeText();
  const isShortScreen = height <= SHORT_SCREEN.maxHeight;
  const contentHeight =
    (isShortScreen || isLargeText) && isListShown
      ? SHORT_SCREEN.listSheetHeight
      : RESTING_SHEET_HEIGHT;

  return useMemo(() => {
    const controlsTop = safeAreaTop + spacing.md;
    const controlsBottom = controlsTop + CONTROLS_HEIGHT;
    const restingSheetHeight = Math.round(
      Math.min(contentHeight * sheetScale, height * MAX_RESTING_SHEET_FRACTION),
    );
    return {
      controlsTop,
      restingSheetHeight,
      mapPadding: { top: controlsBottom, bottom: restingSheetHeight },
      // Keeps fitted vehicles from under the locate button.
      fitInsetBottom: isShortScreen ? 0 : MIN_TOUCH_SIZE,
      snapPoints: [
        LOWERED_SHEET_HEIGHT * sheetScale,
        restingSheetHeight,
        height - controlsBottom - spacing.xs,
      ],
    };
  }, [contentHeight, height, isShortScreen, safeAreaTop, sheetScale]);
}
