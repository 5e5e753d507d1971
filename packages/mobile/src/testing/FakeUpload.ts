import type { FakeServer } from './FakeServer';

/** The part of XMLHttpRequest that a photo upload uses. The test drives it to its end. */
export class FakeUpload {
  readonly upload: { onprogress?: (event: { loaded: number; total: number }) => void } = {};
  readonly headers: Record<string, string> = {};
  onload?: () => void;
  onerror?: () => void;
  url = '';
  status = 0;
  responseText = '';

  constructor(private readonly server: FakeServer) {}

  open(_method: string, url: string): void {
    this.url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  send(): void {
    this.server.uploads.push(this);
  }

  respond(status: number, body: object): void {
    this.status = status;
    this.responseText = JSON.stringify(body);
    this.onload?.();
  }
}
