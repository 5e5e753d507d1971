import type { FakeServer } from './FakeServer';

/** The part of WebSocket that the app uses, connected to a FakeServer. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isOpen = false;

  constructor(
    private readonly server: FakeServer,
    readonly url: string,
  ) {
    server.sockets.push(this);
    queueMicrotask(() => {
      this.isOpen = server.isReachable;
      if (this.isOpen) {
        this.onopen?.();
      } else {
        this.onclose?.({ code: 1006 });
      }
    });
  }

  send(text: string): void {
    const message = JSON.parse(text);
    this.sentMessages.push(message);
    if (message.token === this.server.sessionToken) {
      this.receiveMessage({ type: 'ready', serverTime: this.server.getServerTime() });
    } else {
      this.closeFromServer(4401);
    }
  }

  close(): void {
    this.isOpen = false;
  }

  receiveMessage(message: object): void {
    if (this.isOpen) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }
  }

  closeFromServer(code: number): void {
    if (this.isOpen) {
      this.isOpen = false;
      this.onclose?.({ code });
    }
  }
}
