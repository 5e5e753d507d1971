// Stands in for the API behind the global fetch, WebSocket and XMLHttpRequest.
import type {
  ChangesMessage,
  Me,
  Organization,
  Route,
  Site,
  Stop,
  TripSummary,
  Vehicle,
} from '../services/types';
import { buildMe, buildOrganization } from './builders';
import { FakeSocket } from './FakeSocket';
import { FakeUpload } from './FakeUpload';

export const SERVER_URL = 'https://server.test';
export const PASSWORD = 'correct password';

export interface ServerData {
  me: Me;
  organizations: Organization[];
  vehicles: Vehicle[];
  routes: Route[];
  stops: Stop[];
  sites: Site[];
  trips: TripSummary[];
}

interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Record<string, string>;
  body: Record<string, unknown>;
}

/** Returns a Response, or a value to send as JSON. */
export type RequestHandler = (request: RecordedRequest) => unknown;

export function createErrorResponse(status: number, code: string, fields?: object): Response {
  return Response.json({ code, detail: code, fields }, { status });
}

export class FakeServer {
  readonly data: ServerData;
  readonly requests: RecordedRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  readonly uploads: FakeUpload[] = [];
  isReachable = true;
  clockOffsetMs = 0;
  /** Change it to expire the token that the app holds. */
  sessionToken = 'session-token';

  private readonly handlers = new Map<string, RequestHandler>();

  constructor(data: Partial<ServerData> = {}) {
    this.data = {
      me: buildMe(),
      organizations: [buildOrganization()],
      vehicles: [],
      routes: [],
      stops: [],
      sites: [],
      trips: [],
      ...data,
    };
    this.addDefaultHandlers();
  }

  /** Sets the handler of an endpoint such as `GET /trips/trip-1`. Others answer 404. */
  handle(endpoint: string, handler: RequestHandler): void {
    this.handlers.set(endpoint, handler);
  }

  getRequests(endpoint: string): RecordedRequest[] {
    return this.requests.filter(({ method, path }) => `${method} ${path}` === endpoint);
  }

  sendChanges(changes: Partial<ChangesMessage>): void {
    const message = { type: 'changes', vehicles: [], trips: [], alerts: [], refetch: [] };
    this.sockets.forEach(socket => socket.receiveMessage({ ...message, ...changes }));
  }

  closeSockets(closeCode: number): void {
    this.sockets.forEach(socket => socket.closeFromServer(closeCode));
  }

  getServerTime(): string {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  installGlobals(): void {
    Object.assign(globalThis, {
      fetch: (url: string, init: RequestInit) => this.answerRequest(new Request(url, init), init),
      WebSocket: jest.fn((url: string) => new FakeSocket(this, url)),
      XMLHttpRequest: jest.fn(() => new FakeUpload(this)),
    });
  }

  private async answerRequest(request: Request, { signal }: RequestInit): Promise<Response> {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const url = new URL(request.url);
    const recordedRequest = {
      method: request.method,
      path: url.pathname,
      query: url.searchParams,
      headers: Object.fromEntries(request.headers),
      body: JSON.parse((await request.text()) || '{}'),
    };
    this.requests.push(recordedRequest);
    const result = await new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(signal.reason));
      Promise.resolve(this.runHandler(recordedRequest)).then(resolve, reject);
    });
    return result instanceof Response ? result : Response.json(result);
  }

  private runHandler(request: RecordedRequest): unknown {
    const { method, path, headers } = request;
    const organizationId = headers['x-organization-id'];
    if (!path.startsWith('/auth/') && headers.authorization !== `Bearer ${this.sessionToken}`) {
      return createErrorResponse(401, 'invalid_token');
    }
    if (organizationId && !this.data.organizations.some(({ id }) => id === organizationId)) {
      return createErrorResponse(403, 'access_removed');
    }
    const handler = this.handlers.get(`${method} ${path}`);
    return handler ? handler(request) : createErrorResponse(404, 'not_found');
  }

  private addDefaultHandlers(): void {
    const { data } = this;
    const getTokens = () => ({ sessionToken: this.sessionToken, refreshToken: 'refresh-token' });
    this.handle('POST /auth/login', ({ body }) =>
      body.password === PASSWORD ? getTokens() : createErrorResponse(401, 'bad_credentials'),
    );
    this.handle('POST /auth/refresh', getTokens);
    this.handle('POST /auth/logout', () => new Response(null, { status: 204 }));
    this.handle('GET /me', () => data.me);
    this.handle('PATCH /me', ({ body }) => Object.assign(data.me, body));
    this.handle('GET /orgs', () => data.organizations);
    this.handle('PATCH /org', ({ headers, body }) => {
      const organization = data.organizations.find(({ id }) => id === headers['x-organization-id']);
      return Object.assign(organization ?? {}, body);
    });
    for (const resource of ['vehicles', 'routes', 'stops', 'sites'] as const) {
      this.handle(`GET /${resource}`, ({ headers }) =>
        data[resource].filter(record => record.orgId === headers['x-organization-id']),
      );
    }
    this.handle('GET /trips', ({ query }) => ({
      results: data.trips.filter(
        trip =>
          (!query.has('state') || query.getAll('state').includes(trip.state)) &&
          (!query.has('vehicleId') || query.get('vehicleId') === trip.vehicleId),
      ),
      next: null,
    }));
    this.handle('GET /alerts', () => ({ results: [], next: null }));
    this.handle('GET /alerts/summary', () => ({ openCount: 0, oldestOpenAt: null }));
  }
}
