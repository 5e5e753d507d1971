import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

export const SHEET_INDEXES = { lowered: 0, resting: 1, raised: 2 };

/** The header row and the chips. */
const CONTROLS_HEIGHT = 96;
/** The handle and the search field. */
const LOWERED_SHEET_HEIGHT = 84;
/** Fits the vehicle card at the default text size. */
const RESTING_SHEET_HEIGHT = 272;
const MAX_RESTING_SHEET_FRACTION = 0.55;

/** Divide the screen's `height` between the controls, the visible map and the sheet. */
export function useMapLayout(height: number) {
  const safeAreaTop = useSafeAreaInsets().top;
  const textScale = Math.max(1, useWindowDimensions().fontScale);

  return useMemo(() => {
    const controlsTop = safeAreaTop + spacing.md;
    const controlsBottom = controlsTop + CONTROLS_HEIGHT;
    const sheetScale = (1 + textScale) / 2;
    const restingSheetHeight = Math.round(
      Math.min(RESTING_SHEET_HEIGHT * sheetScale, height * MAX_RESTING_SHEET_FRACTION),
    );
    return {
      controlsTop,
      restingSheetHeight,
      // Constant for a screen size: on Android a change of padding cancels a camera animation.
      mapPadding: { top: controlsBottom, bottom: restingSheetHeight },
      snapPoints: [
        LOWERED_SHEET_HEIGHT * sheetScale,
        restingSheetHeight,
        height - controlsBottom - spacing.xs,
      ],
    };
  }, [height, safeAreaTop, textScale]);
}
