export interface ConnectivityAdapter {
  /**
   * Calls `listener` with the current state, then on every network change, including a change
   * from one network to another. An unknown state counts as online. Returns the unsubscribe function.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
