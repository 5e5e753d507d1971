// One timer for each interval, so that all of its subscribers update in the same render.
interface Ticker {
  listeners: Set<() => void>;
  timer: ReturnType<typeof setInterval>;
}

const tickersByInterval = new Map<number, Ticker>();

export function subscribeToTicks(intervalMs: number, listener: () => void): () => void {
  const ticker = tickersByInterval.get(intervalMs) ?? startTicker(intervalMs);
  ticker.listeners.add(listener);
  return () => {
    ticker.listeners.delete(listener);
    if (ticker.listeners.size === 0) {
      clearInterval(ticker.timer);
      tickersByInterval.delete(intervalMs);
    }
  };
}

function startTicker(intervalMs: number): Ticker {
  const listeners = new Set<() => void>();
  const timer = setInterval(() => {
    listeners.forEach(listener => {
      listener();
    });
  }, intervalMs);
  const ticker = { listeners, timer };
  tickersByInterval.set(intervalMs, ticker);
  return ticker;
}
