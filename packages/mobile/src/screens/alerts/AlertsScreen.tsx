// The inbox, which is the same in both modes.

import { useQueryClient } from '@tanstack/react-query';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { LargeTitle } from '../../components/LargeTitle';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Notice } from '../../components/Notice';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { formatDate, formatRangeSelection, resolveRange } from '../../helpers/dateRange';
import { type AlertFilter, DEFAULT_ALERT_FILTER } from '../../services/alerts/alertQueries';
import { spacing } from '../../theme';
import { AlertList } from './AlertList';
import { ALERT_STATUS_STYLES } from './alertStyles';
import { OlderAlertsNotice } from './OlderAlertsNotice';
import { QueueNotices } from './QueueNotices';
import { RangePicker } from './RangePicker';
import { useAlertList } from './useAlertList';
import { useToday } from './useToday';

const STATUS_OPTIONS = [null, 'open', 'acknowledged', 'resolved'] as const;

export function AlertsScreen() {
  const queryClient = useQueryClient();
  const today = useToday();
  const [filter, setFilter] = useState(DEFAULT_ALERT_FILTER);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { alerts, query } = useAlertList(filter);
  const isNewestFirst = filter.sort === 'newest';

  const refetchAlerts = () => queryClient.invalidateQueries({ queryKey: ['alerts'] });
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  };

  const notices = (
    <View style={styles.notices}>
      <QueueNotices />
      <OlderAlertsNotice filter={filter} onChangeFilter={setFilter} />
    </View>
  );

  const renderFooter = () => {
    if (query.error && (query.hasNextPage || !query.data)) {
      const retryRequest = query.data ? loadNextPage : () => void query.refetch();
      return (
        <View style={styles.footer}>
          <Notice
            message="There may be more alerts than this phone has saved."
            action={{ label: 'Retry', onPress: retryRequest }}
          />
        </View>
      );
    }
    return query.hasNextPage || !query.data ? <ListSkeleton rowCount={2} /> : null;
  };

  return (
    <Screen>
      <LargeTitle
        title="Alerts"
        trailing={
          <Chip
            icon={ArrowDownUp}
            label={isNewestFirst ? 'Newest' : 'Oldest'}
            onPress={() => setFilter({ ...filter, sort: isNewestFirst ? 'oldest' : 'newest' })}
          />
        }
      />
      <ChipRow>
        <Chip
          icon={Calendar}
          label={formatRangeSelection(filter.range, today)}
          onPress={() => setIsPickerVisible(true)}
        />
        {STATUS_OPTIONS.map(status => (
          <Chip
            key={status ?? 'all'}
            role="radio"
            label={status ? ALERT_STATUS_STYLES[status].label : 'All'}
            isSelected={status === filter.status}
            onPress={() => setFilter({ ...filter, status })}
          />
        ))}
      </ChipRow>
      <QueryBoundary
        query={{ data: alerts, error: query.error, refetch: query.refetch }}
        subject="alerts"
      >
        {matches =>
          matches.length > 0 || query.hasNextPage ? (
            <AlertList
              // A new filter starts at the top.
              key={JSON.stringify(filter)}
              alerts={matches}
              header={notices}
              footer={renderFooter()}
              onRefresh={refetchAlerts}
              onEndReached={loadNextPage}
            />
          ) : (
            <ScrollView
              contentContainerStyle={styles.empty}
              refreshControl={<PullToRefresh onRefresh={refetchAlerts} />}
            >
              {notices}
              <EmptyState
                icon={CircleCheck}
                tone="positive"
                title="No alerts in this range"
                message={getEmptyMessage(filter, today)}
                action={
                  filter.status
                    ? { label: 'Show all', onPress: () => setFilter({ ...filter, status: null }) }
                    : { label: 'Change dates', onPress: () => setIsPickerVisible(true) }
                }
              />
            </ScrollView>
          )
        }
      </QueryBoundary>
      {isPickerVisible && (
        <RangePicker
          selection={filter.range}
          onSelect={range => setFilter({ ...filter, range })}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </Screen>
  );
}

function getEmptyMessage({ range, status }: AlertFilter, today: string): string {
  const { from, to } = resolveRange(range, today);
  const period =
    from === to
      ? `on ${formatDate(from, today)}`
      : `from ${formatDate(from, to)} to ${formatDate(to, today)}`;
  return status ? `Nothing raised ${period} is ${status}.` : `Nothing was raised ${period}.`;
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
  empty: { flexGrow: 1 },
});
