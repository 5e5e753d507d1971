// React Native's fetch is whatwg-fetch, whose Request and Headers differ from Node's.
import { createApiClient } from './apiClient';

const { Request, Headers, Response } = jest.requireActual('whatwg-fetch');
const fetchMock = jest.fn();
Object.assign(globalThis, { Request, Headers, Response, fetch: fetchMock });

beforeEach(() => fetchMock.mockReset().mockImplementation(async () => new Response('{}')));

test('a repeated request has the same body and the new token', async () => {
  const api = createApiClient('https://server.test', async send => {
    await send({ Authorization: 'Bearer old' });
    return send({ Authorization: 'Bearer new' });
  });

  await api.PATCH('/me', { body: { name: 'Zoë' } });

  const [url, { body, headers }] = fetchMock.mock.calls[1];
  expect([url, body]).toEqual(['https://server.test/me', '{"name":"Zoë"}']);
  expect(Object.fromEntries(headers)).toEqual({
    authorization: 'Bearer new',
    'content-type': 'application/json',
  });
});

test('a GET request has no body', async () => {
  await createApiClient('https://server.test').GET('/vehicles');

  expect(fetchMock.mock.calls[0][1]).toMatchObject({ method: 'GET', body: undefined });
});

test("a proxy's HTML error becomes an ApiError with its status", async () => {
  fetchMock.mockResolvedValue(new Response('<html>', { status: 502 }));

  await expect(createApiClient('https://server.test').GET('/vehicles')).rejects.toMatchObject({
    status: 502,
    code: 'unexpected_response',
  });
});
