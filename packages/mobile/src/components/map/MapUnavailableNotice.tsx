import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { MapPadding } from './types';

interface MapUnavailableNoticeProps {
  padding?: MapPadding;
}

/** Takes the map's space in a build without a Maps key. */
export function MapUnavailableNotice({ padding }: MapUnavailableNoticeProps) {
  return (
    <View style={[styles.notice, { paddingTop: padding?.top, paddingBottom: padding?.bottom }]}>
      <Icon icon={MapIcon} size={28} />
      <AppText variant="headline">Map unavailable</AppText>
      <AppText variant="footnote" color="textSecondary" align="center">
        This version of the app has no Google Maps key. Everything else works as usual.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
});
