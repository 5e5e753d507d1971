// Staleness and countdowns are measured in server time, because the phone's clock can be wrong.
import { createStore } from 'zustand/vanilla';

export const serverClock = createStore(() => ({ offsetMs: 0 }));

// The server's timestamps are whole seconds, so smaller differences are noise.
const MIN_CORRECTION_MS = 1500;

/** Returns the server's current time in Unix milliseconds. */
export function getServerTime(): number {
  return Date.now() + serverClock.getState().offsetMs;
}

export function setServerTime(serverTimeMs: number): void {
  if (Math.abs(serverTimeMs - getServerTime()) >= MIN_CORRECTION_MS) {
    serverClock.setState({ offsetMs: serverTimeMs - Date.now() });
  }
}
