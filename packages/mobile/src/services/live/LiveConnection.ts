import type { LiveMessage } from '../types';

// The server sends a heartbeat every 15 s. A dead connection raises no event of its own.
export const IDLE_TIMEOUT_MS = 35_000;
const CONNECT_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

interface LiveConnectionOptions {
  serverUrl: string;
  organizationId: string;
  getToken: () => string;
  /** Called when the socket is lost. The next attempt waits until the promise settles. */
  onDisconnect: (closeCode: number | undefined, token: string) => Promise<void>;
}

/** One authenticated WebSocket that reconnects with backoff until it is told to disconnect. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** Increases with every socket, so that the callbacks of an earlier one can be ignored. */
  private attemptId = 0;
  private readonly listeners = new Set<(message: LiveMessage) => void>();

  constructor(private readonly options: LiveConnectionOptions) {}

  subscribe(listener: (message: LiveMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Replaces the current socket, if any, without waiting for the backoff. */
  connect(): void {
    this.failureCount = 0;
    this.openSocket();
  }

  disconnect(): void {
    this.attemptId += 1;
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private openSocket(): void {
    this.disconnect();
    const { serverUrl, organizationId, getToken } = this.options;
    const token = getToken();
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    const restartTimeout = (timeoutMs: number) => {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.handleDisconnect(undefined, token), timeoutMs);
    };

    socket.onopen = () => {
      socket.send(JSON.stringify({ type: 'authenticate', token, organizationId }));
    };
    socket.onmessage = event => {
      restartTimeout(IDLE_TIMEOUT_MS);
      this.handleMessage(JSON.parse(event.data as string) as LiveMessage);
    };
    socket.onclose = event => void this.handleDisconnect(event.code, token);
    this.socket = socket;
    restartTimeout(CONNECT_TIMEOUT_MS);
  }

  private handleMessage(message: LiveMessage): void {
    // Not on `ready`: a server that accepts and then drops every socket must still see a backoff.
    if (message.type === 'heartbeat') {
      this.failureCount = 0;
    }
    this.listeners.forEach(listener => {
      listener(message);
    });
  }

  private async handleDisconnect(closeCode: number | undefined, token: string): Promise<void> {
    this.disconnect();
    const attemptId = this.attemptId;
    await this.options.onDisconnect(closeCode, token);
    if (attemptId === this.attemptId) {
      this.timer = setTimeout(() => {
        this.openSocket();
      }, getRetryDelayMs(this.failureCount));
      this.failureCount += 1;
    }
  }
}

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}
