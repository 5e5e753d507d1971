import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Stop } from '../../services/types';
import { spacing } from '../../theme';
import { STOP_KIND_STYLES } from './stopKinds';
import { useStopRoutes } from './useStopRoutes';

interface StopRowProps {
  stop: Stop;
}

export const StopRow = memo(function StopRow({ stop }: StopRowProps) {
  const navigation = useNavigation();
  const routes = useStopRoutes(stop);
  const { label, icon, tone } = STOP_KIND_STYLES[stop.kind];
  const maxBadgeCount = useIsNarrowWindow() ? 2 : 3;
  // The "+N" text takes the space of one badge.
  const visibleRoutes = routes.length > maxBadgeCount ? routes.slice(0, maxBadgeCount - 1) : routes;

  return (
    <ListRow
      title={stop.name}
      subtitle={label}
      label={[stop.name, label, ...routes.map(route => route.name)].join(', ')}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <View style={styles.routes}>
          {visibleRoutes.map(route => (
            <RouteBadge key={route.id} route={route} />
          ))}
          {visibleRoutes.length < routes.length && (
            <AppText
              variant="label"
              color="textSecondary"
            >{`+${routes.length - visibleRoutes.length}`}</AppText>
          )}
        </View>
      }
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
    />
  );
});

const styles = StyleSheet.create({
  routes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
