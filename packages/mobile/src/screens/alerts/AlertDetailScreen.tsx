import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import { AlertDetail } from './AlertDetail';
import { ALERT_MAP_HEIGHT } from './AlertMap';
import { useAlert } from './useAlert';

export function AlertDetailScreen({ route, navigation }: RootScreenProps<'AlertDetail'>) {
  const query = useAlert(route.params.alertId);
  return (
    <Screen hasBottomInset>
      <ScreenHeader title="Alert" />
      <QueryBoundary
        query={query}
        subject="this alert"
        skeleton={
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton width="60%" height={52} radius={radii.card} />
            <Skeleton width="85%" height={18} />
            <Skeleton height={ALERT_MAP_HEIGHT} radius={radii.card} />
            <Skeleton height={68} radius={radii.card} />
          </SkeletonGroup>
        }
        notFound={
          <EmptyState
            icon={BellOff}
            tone="neutral"
            title="Alert not found"
            message="It no longer exists, or belongs to another organization."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      >
        {alert => <AlertDetail key={alert.id} alert={alert} onRefresh={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
