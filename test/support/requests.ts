import axios, { type AxiosAdapter, CanceledError } from 'axios';

import type { DevServer } from './DevServer';

const sendRequest = axios.getAdapter(axios.defaults.adapter);

/**
 * For API clients created from now on, holds each request that fails `isAnswered` until it is
 * cancelled. Returns the paths of all requests and sockets, in order. `restoreAllMocks` ends it.
 */
export function interceptRequests(
  server: DevServer,
  isAnswered: (path: string) => boolean,
): string[] {
  const requestedPaths: string[] = [];
  const adapter: AxiosAdapter = (config) => {
    const path = String(config.url).replace(server.baseUrl, '');
    requestedPaths.push(path);
    if (isAnswered(path)) return sendRequest(config);
    return new Promise((_resolve, reject) =>
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError())),
    );
  };
  jest.spyOn(axios, 'getAdapter').mockReturnValue(adapter);

  const OriginalWebSocket = WebSocket;
  jest.spyOn(globalThis, 'WebSocket').mockImplementation((url, protocols) => {
    requestedPaths.push(new URL(url).pathname);
    return new OriginalWebSocket(url, protocols);
  });
  return requestedPaths;
}
