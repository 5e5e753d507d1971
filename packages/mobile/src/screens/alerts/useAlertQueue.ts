import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../context/contexts';
import type { AlertAction, AlertActionQueue } from '../../services/alerts/AlertActionQueue';
import type { Alert, AlertStatus } from '../../services/types';

export const AlertQueueContext = createContext<AlertActionQueue | null>(null);

const STATUS_ORDER: AlertStatus[] = ['open', 'acknowledged', 'resolved'];

export function useAlertQueue(): AlertActionQueue {
  return useRequiredContext(AlertQueueContext);
}

/** The user's unconfirmed actions that would still move `alert` forward, in order. */
export function usePendingActions(alert: Alert): AlertAction[] {
  return useStore(useAlertQueue().store, state => state.actions).filter(
    action =>
      action.alert.id === alert.id &&
      STATUS_ORDER.indexOf(action.status) > STATUS_ORDER.indexOf(alert.status),
  );
}
