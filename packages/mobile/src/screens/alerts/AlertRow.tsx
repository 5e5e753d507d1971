import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import type { Alert } from '../../services/types';
import { AlertStatusBadge } from './AlertStatusBadge';
import { ALERT_STATUS_STYLES, ALERT_TYPE_STYLES } from './alertStyles';
import { getAlertSummary, getAlertTitle } from './alertWording';
import { usePendingActions } from './useAlertQueue';

interface AlertRowProps {
  alert: Alert;
  today: string;
}

export const AlertRow = memo(function AlertRow({ alert, today }: AlertRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isPending = usePendingActions(alert).length > 0;
  const title = getAlertTitle(alert);
  const summary = getAlertSummary(alert, formatters, today);
  const time = formatters.formatTime(alert.createdAt);
  const statusLabel = isPending ? 'Pending' : ALERT_STATUS_STYLES[alert.status].label;

  return (
    <ListRow
      title={title}
      subtitle={summary}
      label={`${title}, ${summary}, ${time}, ${statusLabel}`}
      leading={<IconTile {...ALERT_TYPE_STYLES[alert.type]} />}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="footnote" color="textSecondary" isTabular>
            {time}
          </AppText>
          <AlertStatusBadge status={alert.status} isPending={isPending} />
        </View>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    />
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
