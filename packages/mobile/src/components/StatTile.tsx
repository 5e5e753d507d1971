import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';

const MIN_WIDTH = 84;

interface StatTileProps {
  label: string;
  value: string | number;
  unit?: string;
  color?: ColorName;
}

/** One statistic in a StatRow. Its accessible name is "label: value unit". */
export function StatTile({ label, value, unit, color = 'textPrimary' }: StatTileProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <AppText variant="title" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
        {unit ? (
          <AppText variant="footnote" color="textSecondary">{`\u00A0${unit}`}</AppText>
        ) : null}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
