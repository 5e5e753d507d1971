import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { bindTrailingNumber } from '../../helpers/wording';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Alert } from '../../services/types';
import { spacing } from '../../theme';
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
  const isLargeText = useIsLargeText();
  const isPending = usePendingActions(alert).length > 0;
  const title = getAlertTitle(alert);
  const summary = getAlertSummary(alert, formatters, today);
  const time = formatters.formatTime(alert.createdAt);
  const statusLabel = isPending ? 'Pending' : ALERT_STATUS_STYLES[alert.status].label;

  return (
    <ListRow
      title={bindTrailingNumber(title)}
      subtitle={summary}
      label={`${title}, ${summary}, ${time}, ${statusLabel}`}
      leading={<IconTile {...ALERT_TYPE_STYLES[alert.type]} />}
      trailing={
        <View style={isLargeText ? styles.trailingRow : styles.trailingColumn}>
          <AppText variant="footnote" color="textSecondary" isTabular maxFontSizeMultiplier={1.5}>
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
  trailingColumn: { alignItems: 'flex-end', gap: 2 },
  trailingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
