import type { TokenManager } from './createTokenManager';
import type { SocketCommand, SocketEvent } from './generated/types.gen';

const PROTOCOL = 'zur.v1';
const CLOSE_CODE_UNAUTHENTICATED = 4401;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAXIMUM_RETRY_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 seconds. */
const SILENCE_TIMEOUT_MS = 60_000;

interface SocketOptions {
  apiBaseUrl: string;
  tokens: Pick<TokenManager, 'getAccessToken' | 'replaceAccessToken'>;
  onEvent(event: SocketEvent): void;
  /** Called on each connection after the first attempt. Events may have been missed before it. */
  onReconnect(): void;
}

/** Half of the delay is random, so that phones do not all return at once after a server restart. */
function computeRetryDelay(failureCount: number): number {
  const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAXIMUM_RETRY_DELAY_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}

/** Keeps a socket connected and joined to the member's active groups. Returns its close function. */
export function openSocket({
  apiBaseUrl,
  tokens,
  onEvent,
  onReconnect,
}: SocketOptions): () => void {
  let socket: WebSocket | null = null;
  // The retry timer while there is no socket, and the silence timer while there is one.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function discardSocket(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleRetry(refusedToken?: string): void {
    discardSocket();
    if (isClosed) return;
    setTimer(() => void connectSocket(refusedToken), computeRetryDelay(failureCount));
    failureCount += 1;
  }

  function joinGroup(groupId: string): void {
    const command: SocketCommand = { type: 'join', channel: `group:${groupId}` };
    socket?.send(JSON.stringify(command));
  }

  function handleEvent(event: SocketEvent): void {
    setTimer(scheduleRetry, SILENCE_TIMEOUT_MS);
    if (event.type === 'connected') {
      event.groupIds.forEach(joinGroup);
      if (failureCount > 0) onReconnect();
    } else if (event.type === 'group:started') {
      joinGroup(event.groupId);
    } else if (event.type === 'heartbeat') {
      // Only a connection that has lasted resets the backoff.
      failureCount = 0;
    }
    onEvent(event);
  }

  async function connectSocket(refusedToken?: string): Promise<void> {
    let token: string;
    try {
      token = await (refusedToken
        ? tokens.replaceAccessToken(refusedToken)
        : tokens.getAccessToken());
    } catch {
      // The token manager ends a revoked session itself. Any other failure is temporary.
      return scheduleRetry(refusedToken);
    }
    if (isClosed) return;

    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/ws`, [
      PROTOCOL,
      `bearer.${token}`,
    ]);
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(String(data)) as SocketEvent);
    socket.onclose = ({ code }) =>
      scheduleRetry(code === CLOSE_CODE_UNAUTHENTICATED ? token : undefined);
    // Every error is followed by a close event.
    socket.onerror = () => undefined;
    setTimer(scheduleRetry, SILENCE_TIMEOUT_MS);
  }

  void connectSocket();
  return () => {
    isClosed = true;
    discardSocket();
  };
}
