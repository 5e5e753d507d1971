import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { PullToRefresh } from '../../components/PullToRefresh';
import { SectionHeader } from '../../components/SectionHeader';
import { groupItems } from '../../helpers/collections';
import { useFormatters } from '../../hooks/useFormatters';
import { getAlertDate } from '../../services/alerts/alertCache';
import type { Alert } from '../../services/types';
import { spacing } from '../../theme';
import { AlertRow } from './AlertRow';
import { useToday } from './useToday';

// At the top, a new alert scrolls into view. Further down, the rows stay where they are.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 24 };

/** A day header is represented by the first alert of its day. */
interface ListItem {
  type: 'dayHeader' | 'alert';
  key: string;
  alert: Alert;
}

function insertDayHeaders(alerts: Alert[]): ListItem[] {
  const alertsByDate = groupItems(alerts, alert => getAlertDate(alert.createdAt));
  return [...alertsByDate].flatMap(([date, dayAlerts]): ListItem[] => [
    { type: 'dayHeader', key: date, alert: dayAlerts[0] },
    ...dayAlerts.map((alert): ListItem => ({ type: 'alert', key: alert.id, alert })),
  ]);
}

interface AlertListProps {
  alerts: Alert[];
  header: ReactElement;
  footer: ReactElement | null;
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

export function AlertList({ alerts, header, footer, onRefresh, onEndReached }: AlertListProps) {
  const { formatDay } = useFormatters();
  const today = useToday();
  const items = useMemo(() => insertDayHeaders(alerts), [alerts]);

  return (
    <FlashList
      data={items}
      extraData={today}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'dayHeader' ? (
          <SectionHeader title={formatDay(item.alert.createdAt)} />
        ) : (
          <AlertRow alert={item.alert} today={today} />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
