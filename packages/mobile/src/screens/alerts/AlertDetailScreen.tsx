import { StyleSheet } from 'react-native';

import { QueryBoundary } from '../../components/QueryBoundary';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import { AlertDetail } from './AlertDetail';
import { ALERT_MAP_HEIGHT } from './AlertMap';
import { useAlert } from './useAlert';

export function AlertDetailScreen({ route }: RootScreenProps<'AlertDetail'>) {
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
        notFound={<RemovedState noun="alert" />}
      >
        {alert => <AlertDetail key={alert.id} alert={alert} onRefresh={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
