import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { PullToRefresh } from '../../components/PullToRefresh';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { getAlertDate } from '../../services/alerts/alertCache';
import type { Alert } from '../../services/types';
import { spacing } from '../../theme';
import { AlertActions } from './AlertActions';
import { getAlertHistory } from './alertHistory';
import { AlertMap } from './AlertMap';
import { AlertRoute } from './AlertRoute';
import { AlertStatusBadge } from './AlertStatusBadge';
import { ALERT_TYPE_STYLES } from './alertStyles';
import { AlertVehicle } from './AlertVehicle';
import { getAlertName, getAlertSummary } from './alertWording';
import { HistoryList } from './HistoryList';
import { QueueNotices } from './QueueNotices';
import { StudentList } from './StudentList';
import { usePendingActions } from './useAlertQueue';
import { useToday } from './useToday';

/** With less room than this, the status badge moves under the title. */
const MIN_TITLE_WIDTH = 130;

interface AlertDetailProps {
  alert: Alert;
  onRefresh: () => Promise<unknown>;
}

export function AlertDetail({ alert, onRefresh }: AlertDetailProps) {
  const formatters = useFormatters();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const me = useMe();
  const pendingActions = usePendingActions(alert);

  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      >
        <View style={styles.overview}>
          <QueueNotices alertId={alert.id} />
          <View style={styles.heading}>
            <IconTile {...ALERT_TYPE_STYLES[alert.type]} size={52} />
            <View style={styles.headingContent}>
              <View style={[styles.headingText, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
                <AppText role="heading" variant="title">
                  {getAlertName(alert)}
                </AppText>
                <AppText variant="footnote" color="textSecondary">
                  {`${formatters.formatDay(alert.createdAt)}, ${formatters.formatTime(alert.createdAt)}`}
                </AppText>
              </View>
              <AlertStatusBadge status={alert.status} isPending={pendingActions.length > 0} />
            </View>
          </View>
          <View style={styles.description}>
            <AppText style={styles.message}>{alert.message}</AppText>
            {!alert.details.studentRefs && (
              <AppText color="textSecondary" isTabular>
                {getAlertSummary(alert, formatters, today)}
              </AppText>
            )}
          </View>
          <StudentList details={alert.details} />
          {/* An urgent alert puts the call to the driver ahead of the map. */}
          {!alert.isUrgent && <AlertMap alert={alert} />}
          {alert.vehicleId && <AlertVehicle vehicleId={alert.vehicleId} />}
          {!alert.vehicleId && alert.routeId && <AlertRoute routeId={alert.routeId} />}
          {alert.isUrgent && <AlertMap alert={alert} />}
        </View>
        <HistoryList
          entries={getAlertHistory(alert, pendingActions, me.id)}
          date={getAlertDate(alert.createdAt)}
        />
      </ScrollView>
      <AlertActions alert={alert} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  overview: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  headingText: { flexGrow: 1, flexShrink: 1, gap: 2 },
  description: { gap: spacing.xs, paddingVertical: spacing.xs },
  message: { fontSize: 17, lineHeight: 23 },
});
