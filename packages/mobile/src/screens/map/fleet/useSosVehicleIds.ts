import { useMemo } from 'react';

import { DEFAULT_ALERT_FILTER } from '../../../services/alerts/alertQueries';
import { useAlertList } from '../../alerts/useAlertList';

/** Returns the vehicles that have an unresolved SOS among the inbox's loaded alerts. */
export function useSosVehicleIds(): ReadonlySet<string | null> {
  const { alerts } = useAlertList(DEFAULT_ALERT_FILTER);
  return useMemo(() => {
    const sosAlerts = alerts?.filter(({ type, status }) => type === 'sos' && status !== 'resolved');
    return new Set(sosAlerts?.map(({ vehicleId }) => vehicleId));
  }, [alerts]);
}
