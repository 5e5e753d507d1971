import { useQuery } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Notice } from '../../components/Notice';
import { formatDate, getLongestRange, resolveRange } from '../../helpers/dateRange';
import { useApi } from '../../hooks/useApi';
import { getAlertDate } from '../../services/alerts/alertCache';
import { type AlertFilter, getAlertSummaryQuery } from '../../services/alerts/alertQueries';
import { useToday } from './useToday';

interface OlderAlertsNoticeProps {
  filter: AlertFilter;
  onChangeFilter: (filter: AlertFilter) => void;
}

/** Points out open alerts that the date range leaves out. */
export function OlderAlertsNotice({ filter, onChangeFilter }: OlderAlertsNoticeProps) {
  const today = useToday();
  const oldestOpenAt = useQuery(getAlertSummaryQuery(useApi())).data?.oldestOpenAt;
  if (!oldestOpenAt || (filter.status ?? 'open') !== 'open') {
    return null;
  }
  const oldestDate = getAlertDate(oldestOpenAt);
  if (oldestDate >= resolveRange(filter.range, today).from) {
    return null;
  }
  const showOlderAlerts = () =>
    onChangeFilter({ range: getLongestRange(oldestDate, today), status: 'open', sort: 'oldest' });

  return (
    <Notice
      tone="caution"
      icon={CalendarClock}
      message={`Older alerts are still open, back to ${formatDate(oldestDate, today)}.`}
      action={{ label: 'Show', onPress: showOlderAlerts }}
    />
  );
}
