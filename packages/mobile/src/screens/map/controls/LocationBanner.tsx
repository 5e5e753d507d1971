import LocateOff from 'lucide-react-native/icons/locate-off';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { usePlatform } from '../../../hooks/usePlatform';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme';

interface LocationBannerProps {
  onDismiss: () => void;
}

export function LocationBanner({ onDismiss }: LocationBannerProps) {
  const styles = useStyles();
  const { location } = usePlatform();

  return (
    <View role="status" style={styles.banner}>
      <Icon icon={LocateOff} size={18} color="caution" />
      <AppText variant="footnote" maxFontSizeMultiplier={1.5} style={styles.message}>
        Location is off
      </AppText>
      <Button
        isCompact
        variant="plain"
        label="Settings"
        onPress={() => void location.openSettings()}
      />
      <IconButton
        icon={X}
        iconSize={18}
        color="textSecondary"
        label="Dismiss"
        onPress={onDismiss}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.screen,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceFloating,
    ...shadows.floating,
  },
  message: { flex: 1, marginLeft: spacing.sm, marginVertical: spacing.xs },
}));
