import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles, radii, spacing } from '../../theme';

interface UploadProgressProps {
  fraction: number;
}

export function UploadProgress({ fraction }: UploadProgressProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading photo"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="footnote" color="textSecondary" isTabular>
        Uploading · {percent}%
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.sm },
  track: { width: 160, height: 4, borderRadius: radii.pill, backgroundColor: colors.separator },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
