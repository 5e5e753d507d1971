import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../platform/storage/types';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import { readData } from '../api/readData';
import { loadValue, saveValue } from '../jsonStorage';
import type { Alert, AlertStatus } from '../types';
import { fetchAlert } from './alertQueries';

export const RETRY_INTERVAL_MS = 10_000;

const STORAGE_KEY = 'alertActions';
const FORMAT_VERSION = 1;
// Refusals of the session or the rate. The action itself may still succeed.
const TEMPORARY_STATUSES = new Set([401, 403, 408, 429]);

export interface AlertAction {
  /** The record that the user acted on. */
  alert: Alert;
  status: Exclude<AlertStatus, 'open'>;
  /** Set once the server has answered this action with an error of its own. */
  hasFailed?: boolean;
}

/** An action that did not take effect. It is kept until the user dismisses it. */
export interface RejectedAction extends AlertAction {
  /** With `superseded`, `alert` is the server's record, which names who acted first. */
  reason: 'superseded' | 'refused';
}

export interface AlertQueueState {
  actions: AlertAction[];
  rejectedActions: RejectedAction[];
}

interface AlertActionQueueOptions {
  api: ApiClient;
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  userId: string;
  /** Whether the socket is connected, which shows that a request failed on its own account. */
  isServerReachable: () => boolean;
  /** Receives the server's record. Its action leaves the queue when the promise resolves. */
  onSettled: (alert: Alert) => Promise<void>;
}

export function loadQueueState(
  storage: Pick<KeyValueStorage, 'getItem'>,
): Promise<AlertQueueState | null> {
  return loadValue(storage, STORAGE_KEY, FORMAT_VERSION);
}

/** Status changes that the server has not confirmed. They are stored first, then sent in order. */
export class AlertActionQueue {
  readonly store = createStore<AlertQueueState>(() => ({ actions: [], rejectedActions: [] }));

  private readonly rejectionListeners = new Set<(action: RejectedAction) => void>();
  private restoration: Promise<void> | undefined;
  private lastWrite = Promise.resolve();
  private lastReplay = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;

  constructor(private readonly options: AlertActionQueueOptions) {}

  start(): void {
    this.isRunning = true;
    void this.replay();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  subscribeToRejections(listener: (action: RejectedAction) => void): () => void {
    this.rejectionListeners.add(listener);
    return () => this.rejectionListeners.delete(listener);
  }

  enqueue(alert: Alert, status: AlertAction['status']): void {
    const action = { alert, status };
    if (!this.store.getState().actions.some(other => isSameAction(other, action))) {
      this.updateState(({ actions }) => ({ actions: [...actions, action] }));
      void this.replay();
    }
  }

  /** Removes the pending and the rejected entries that equal `action`. */
  discard(action: AlertAction): void {
    this.updateState(({ actions, rejectedActions }) => ({
      actions: actions.filter(other => !isSameAction(other, action)),
      rejectedActions: rejectedActions.filter(other => !isSameAction(other, action)),
    }));
  }

  /** Sends the queued actions, after any replay that is in progress. */
  replay(): Promise<void> {
    this.lastReplay = this.lastReplay.then(() => this.sendActions());
    return this.lastReplay;
  }

  private async sendActions(): Promise<void> {
    await this.restoreState();
    await this.lastWrite;
    // After a failure, the alert's later actions wait so that its history keeps the user's order.
    const failedAlertIds = new Set<string>();
    for (const action of this.store.getState().actions) {
      if (!this.isRunning || failedAlertIds.has(action.alert.id)) {
        continue;
      }
      try {
        await this.sendAction(action);
      } catch (error) {
        failedAlertIds.add(action.alert.id);
        if (!this.options.isServerReachable() && !isActionFailure(error)) {
          break;
        }
        this.recordFailure(action, error);
      }
    }
    clearTimeout(this.retryTimer);
    if (this.isRunning && this.store.getState().actions.length > 0) {
      this.retryTimer = setTimeout(() => void this.replay(), RETRY_INTERVAL_MS);
    }
  }

  private async sendAction(action: AlertAction): Promise<void> {
    const { api, userId, onSettled } = this.options;
    const { id } = action.alert;
    const alert = await readData(
      api.PATCH('/alerts/{id}', { params: { path: { id } }, body: { status: action.status } }),
    ).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 409) {
        return fetchAlert(api, id);
      }
      throw error;
    });
    await onSettled(alert);
    this.discard(action);
    // Repeating a colleague's status succeeds, and keeps the colleague's name.
    const actorId = action.status === 'resolved' ? alert.resolvedBy : alert.acknowledgedBy;
    if (actorId !== userId) {
      this.addRejection({ alert, status: action.status, reason: 'superseded' });
    }
  }

  private recordFailure(action: AlertAction, error: unknown): void {
    if (isRefusal(error)) {
      this.discard(action);
      this.addRejection({ ...action, reason: 'refused' });
    } else if (isActionFailure(error) && !action.hasFailed) {
      this.updateState(({ actions }) => ({
        actions: actions.map(other => (other === action ? { ...action, hasFailed: true } : other)),
      }));
    }
  }

  private addRejection(action: RejectedAction): void {
    this.updateState(({ rejectedActions }) => ({
      rejectedActions: [
        ...rejectedActions.filter(other => other.alert.id !== action.alert.id),
        action,
      ],
    }));
    this.rejectionListeners.forEach(listener => listener(action));
  }

  private restoreState(): Promise<void> {
    this.restoration ??= loadQueueState(this.options.storage).then(stored => {
      if (stored) {
        this.store.setState(({ actions }) => ({
          actions: [...stored.actions, ...actions],
          rejectedActions: stored.rejectedActions,
        }));
      }
    });
    return this.restoration;
  }

  private updateState(update: (state: AlertQueueState) => Partial<AlertQueueState>): void {
    this.store.setState(update);
    this.lastWrite = this.lastWrite.then(async () => {
      await this.restoreState();
      await saveValue(this.options.storage, STORAGE_KEY, FORMAT_VERSION, this.store.getState());
    });
  }
}

function isSameAction(first: AlertAction, second: AlertAction): boolean {
  return first.alert.id === second.alert.id && first.status === second.status;
}

/** Whether the server would refuse the same request again. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    // A captive portal or a proxy answers without one of the server's error codes.
    error.code !== 'unexpected_response' &&
    error.status >= 400 &&
    error.status < 500 &&
    !TEMPORARY_STATUSES.has(error.status)
  );
}

/** Whether `error` concerns one action, as opposed to the connection or the session. */
function isActionFailure(error: unknown): boolean {
  return isRefusal(error) || (error instanceof ApiError && error.status === 500);
}
