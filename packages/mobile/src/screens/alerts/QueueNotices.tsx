import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import type { AlertAction } from '../../services/alerts/AlertActionQueue';
import { getAlertTitle, getRejectionMessage } from './alertWording';
import { useAlertQueue } from './useAlertQueue';

interface QueueNoticesProps {
  /** Limits the notices to one alert. */
  alertId?: string;
}

/** Explains each of the user's actions that was rejected or keeps failing. */
export function QueueNotices({ alertId }: QueueNoticesProps) {
  const queue = useAlertQueue();
  const { actions, rejectedActions } = useStore(queue.store);
  const formatters = useFormatters();
  const me = useMe();
  const isShown = (action: AlertAction) => (alertId ?? action.alert.id) === action.alert.id;

  return (
    <>
      {rejectedActions.filter(isShown).map(action => (
        <Notice
          key={action.alert.id}
          tone={action.reason === 'refused' ? 'critical' : 'accent'}
          message={getRejectionMessage(action, me.id, formatters)}
          action={{ label: 'Dismiss', onPress: () => queue.discard(action) }}
        />
      ))}
      {actions
        .filter(action => action.hasFailed && isShown(action))
        .map(action => (
          <Notice
            key={`${action.alert.id}:${action.status}`}
            tone="caution"
            message={`The server couldn’t mark “${getAlertTitle(action.alert)}” as ${action.status}. Waybell keeps trying.`}
            action={{ label: 'Stop trying', onPress: () => queue.discard(action) }}
          />
        ))}
    </>
  );
}
