import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { TOKENS_KEY } from '@/platform/storageKeys';
import { getServerTime, recordServerTime } from '@/utils/serverClock';

import { FakeStorage } from '../../test/fakes/FakeStorage';
import { type ApiClient, createApiClient } from './createApiClient';

const SERVER_TIME = '2031-05-01T09:00:00Z';

interface Reply {
  status: number;
  body: object | string;
}

type Handler = (request: IncomingMessage, body: string) => Reply | Promise<Reply>;

function createAccessToken(sessionId: string, lifetimeSeconds = 900): string {
  const claims = { sid: sessionId, exp: Date.parse(SERVER_TIME) / 1000 + lifetimeSeconds };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

const OLD_TOKENS = { accessToken: createAccessToken('old'), refreshToken: 'old-refresh' };
const NEW_TOKENS = { accessToken: createAccessToken('new'), refreshToken: 'new-refresh' };
const UNAUTHENTICATED = { status: 401, body: { code: 'unauthenticated' } };

const onSessionExpired = jest.fn();
const onReachabilityChange = jest.fn();
const handleRefresh = jest.fn<ReturnType<Handler>, Parameters<Handler>>();
const handleRequest = jest.fn<ReturnType<Handler>, Parameters<Handler>>();
let server: Server;
let secureStorage: FakeStorage;
let api: ApiClient;

beforeEach(async () => {
  jest.clearAllMocks();
  recordServerTime(SERVER_TIME);
  handleRefresh.mockReturnValue({ status: 200, body: NEW_TOKENS });
  handleRequest.mockImplementation(({ headers }, body) =>
    headers.authorization === `Bearer ${NEW_TOKENS.accessToken}`
      ? { status: 200, body: { body } }
      : UNAUTHENTICATED,
  );
  server = createServer(async (request, response) => {
    const handler = request.url === '/auth/refresh' ? handleRefresh : handleRequest;
    const { status, body } = await handler(request, await text(request));
    const isText = typeof body === 'string';
    response.writeHead(status, {
      'Content-Type': isText ? 'text/html' : 'application/json',
      'Server-Time': SERVER_TIME,
    });
    response.end(isText ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  secureStorage = new FakeStorage();
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  api = createApiClient({ baseUrl, secureStorage, onSessionExpired, onReachabilityChange });
  await api.tokens.setTokens(OLD_TOKENS);
});

afterEach(() => {
  server.close().closeAllConnections();
});

function sendRequest(options: object = {}): Promise<unknown> {
  return api.client.get({ url: '/resource', ...options });
}

it('shares one refresh among concurrent requests that get a 401', async () => {
  await Promise.all(Array.from({ length: 10 }, () => sendRequest()));

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('resends the same body after a refresh', async () => {
  const response = await api.client.post({
    url: '/resource',
    body: { amount: 500 },
    headers: { 'Content-Type': 'application/json' },
  });

  expect(response.data).toEqual({ body: '{"amount":500}' });
});

it('stores the rotated tokens', async () => {
  await sendRequest();

  expect(await secureStorage.getItem(TOKENS_KEY)).toBe(JSON.stringify(NEW_TOKENS));
});

it("refreshes before sending when the token is about to expire on the server's clock", async () => {
  await api.tokens.setTokens({ ...OLD_TOKENS, accessToken: createAccessToken('old', 10) });

  await sendRequest();

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

it('refreshes only once for a request that is refused again', async () => {
  handleRequest.mockReturnValue(UNAUTHENTICATED);

  await expect(sendRequest()).rejects.toMatchObject({ status: 401 });
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('reports the session as expired when the refresh token is refused', async () => {
  handleRefresh.mockReturnValue(UNAUTHENTICATED);

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it.each([500, 503, 429])('keeps the session when the refresh answers %i', async (status) => {
  handleRefresh.mockReturnValue({ status, body: 'Failure' });

  await expect(sendRequest()).rejects.toMatchObject({ status });
  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('keeps the session when the connection drops during the refresh', async () => {
  handleRefresh.mockImplementation((request) => {
    request.socket.destroy();
    return UNAUTHENTICATED;
  });

  await expect(sendRequest()).rejects.toMatchObject({ code: 'network_unreachable' });
  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('does not store the tokens of a refresh that ends after sign-out', async () => {
  handleRefresh.mockImplementation(async () => {
    await api.tokens.clearTokens();
    return { status: 200, body: NEW_TOKENS };
  });

  await sendRequest();

  expect(await secureStorage.getItem(TOKENS_KEY)).toBeNull();
});

it.each(['json', 'arraybuffer'])(
  'throws the code and parameters of a problem for a %s request',
  async (responseType) => {
    handleRequest.mockReturnValue({
      status: 422,
      body: { code: 'amount_below_minimum', minimumAmount: 300 },
    });

    await expect(sendRequest({ responseType })).rejects.toMatchObject({
      code: 'amount_below_minimum',
      status: 422,
      parameters: { minimumAmount: 300 },
    });
  },
);

it("treats a proxy's error page as an unreachable server", async () => {
  handleRequest.mockReturnValue({ status: 502, body: '<h1>Bad Gateway</h1>' });

  await expect(sendRequest()).rejects.toMatchObject({ code: 'network_unreachable' });
  expect(onReachabilityChange).toHaveBeenLastCalledWith(false);
});

it('does not treat a cancelled request as an unreachable server', async () => {
  const controller = new AbortController();
  handleRequest.mockImplementation(() => {
    controller.abort();
    return UNAUTHENTICATED;
  });

  await expect(sendRequest({ signal: controller.signal })).rejects.toThrow();
  expect(onReachabilityChange).not.toHaveBeenCalled();
});

it('sets the server clock from the Server-Time header', async () => {
  recordServerTime('2020-01-01T00:00:00Z');

  await sendRequest();

  expect(getServerTime()).toBeGreaterThanOrEqual(Date.parse(SERVER_TIME));
});
