import { createThemedStyles, spacing } from '../../theme';

// Text in the table scales less than elsewhere, because its four columns cannot wrap.
export const MAX_TABLE_FONT_SCALE = 1.3;

/** Shared by the header and the rows, so that their columns align. */
export const useTableStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.screen },
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  label: { flex: 30 },
  distanceMeters: { flex: 23 },
  etaSeconds: { flex: 20 },
  speedKmh: { flex: 27 },
  pressed: { backgroundColor: colors.surfacePressed },
}));
