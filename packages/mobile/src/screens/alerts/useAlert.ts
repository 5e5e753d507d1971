import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryState } from '../../components/QueryBoundary';
import { useApi } from '../../hooks/useApi';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { getCachedAlerts, keepLatestVersions } from '../../services/alerts/alertCache';
import { getAlertQuery } from '../../services/alerts/alertQueries';
import type { Alert } from '../../services/types';
import { useReceivedAlerts } from './useAlertList';

/** The latest known version of an alert. One that any list holds also opens offline. */
export function useAlert(alertId: string): QueryState<Alert> {
  const queryClient = useQueryClient();
  const received = useReceivedAlerts();
  const { data, error, refetch } = useQuery({
    ...getAlertQuery(useApi(), alertId),
    subscribed: useIsScreenFocused(),
  });

  const alert = useMemo(() => {
    const cached = getCachedAlerts(queryClient, received).filter(({ id }) => id === alertId);
    return keepLatestVersions(data ? [...cached, data] : cached)[0];
  }, [alertId, data, queryClient, received]);

  return { data: alert, error, refetch };
}
