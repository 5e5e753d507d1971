import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinDetails } from '../helpers/wording';
import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { useFormatters } from '../hooks/useFormatters';
import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ConnectionBar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { status, lastUpdatedAt } = useConnectionStatus();
  const { formatDateTime } = useFormatters();
  const isOffline = status === 'offline';

  return (
    <View role="status" aria-live="polite" style={[styles.bar, { marginTop: insets.top }]}>
      <Icon icon={isOffline ? WifiOff : RefreshCw} size={16} color="caution" />
      <AppText variant="label" color="caution" maxFontSizeMultiplier={1.5} style={styles.text}>
        {joinDetails(
          isOffline ? 'Offline' : 'Connecting',
          lastUpdatedAt !== null && `Last updated ${formatDateTime(lastUpdatedAt)}`,
        )}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    backgroundColor: colors.cautionTint,
  },
  text: { flex: 1 },
}));
