import type { SocketEvent } from './generated/types.gen';
import { openSocket } from './openSocket';

const SERVER_TIME = '2027-01-10T15:00:00Z';
const CONNECTED: SocketEvent = { type: 'connected', groupIds: ['a', 'b'], serverTime: SERVER_TIME };

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.instances.push(this);
  }
}

const tokens = { getAccessToken: jest.fn(), replaceAccessToken: jest.fn() };
const onReconnect = jest.fn();
let closeSocket: () => void;

function getLatestSocket(): FakeWebSocket {
  return FakeWebSocket.instances.at(-1) as FakeWebSocket;
}

function emitEvent(event: SocketEvent): void {
  getLatestSocket().onmessage?.({ data: JSON.stringify(event) });
}

/** Closes the connection from the server's side, and returns the delay until the next one. */
async function dropConnection(code = 1006): Promise<number> {
  const droppedAt = Date.now();
  getLatestSocket().onclose?.({ code });
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - droppedAt;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  FakeWebSocket.instances = [];
  tokens.getAccessToken.mockResolvedValue('first');
  tokens.replaceAccessToken.mockResolvedValue('second');
  const apiBaseUrl = 'https://zur.example';
  closeSocket = openSocket({ apiBaseUrl, tokens, onEvent: jest.fn(), onReconnect });
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  closeSocket();
  jest.restoreAllMocks();
});

it('sends the token as a subprotocol, never in the URL', () => {
  expect(getLatestSocket()).toMatchObject({
    url: 'wss://zur.example/ws',
    protocols: ['zur.v1', 'bearer.first'],
  });
});

it('joins each active group, and a group that starts later', () => {
  emitEvent(CONNECTED);
  emitEvent({ type: 'group:started', groupId: 'c' });

  const channels = getLatestSocket().send.mock.calls.map(([json]) => JSON.parse(json).channel);
  expect(channels).toEqual(['group:a', 'group:b', 'group:c']);
});

it('calls onReconnect on the second connection only', async () => {
  emitEvent(CONNECTED);
  expect(onReconnect).not.toHaveBeenCalled();

  await dropConnection();
  emitEvent(CONNECTED);
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it('doubles the retry delay up to 30 seconds', async () => {
  const delays: number[] = [];
  while (delays.length < 7) delays.push(await dropConnection());

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('shortens the retry delay at random by up to half', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(await dropConnection()).toBe(500);
});

it('resets the retry delay after a heartbeat', async () => {
  await dropConnection();
  emitEvent({ type: 'heartbeat', serverTime: SERVER_TIME });

  expect(await dropConnection()).toBe(1_000);
});

it('replaces a token that the server refuses', async () => {
  await dropConnection(4401);

  expect(tokens.replaceAccessToken).toHaveBeenCalledWith('first');
  expect(getLatestSocket().protocols).toContain('bearer.second');
});

it('retries after a failed token refresh', async () => {
  tokens.getAccessToken.mockRejectedValueOnce(new Error('network_unreachable'));

  await dropConnection();
  await jest.advanceTimersToNextTimerAsync();

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('replaces a connection that is silent for a minute', async () => {
  const silentSocket = getLatestSocket();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(silentSocket.close).toHaveBeenCalled();
  expect(getLatestSocket()).not.toBe(silentSocket);
});

it('does not reconnect after it is closed', async () => {
  getLatestSocket().onclose?.({ code: 1006 });

  closeSocket();
  await jest.runAllTimersAsync();

  expect(FakeWebSocket.instances).toHaveLength(1);
});
