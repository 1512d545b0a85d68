import axios, { type AxiosAdapter, type AxiosResponse, isAxiosError, isCancel } from 'axios';

import type { KeyValueStorage } from '@/platform/adapters';
import { recordServerTime } from '@/utils/serverClock';

import { NETWORK_UNREACHABLE, toApiError } from './ApiError';
import { createTokenManager, type TokenManager } from './createTokenManager';
import { type Client, createClient } from './generated/client';
import { refreshTokens } from './generated/sdk.gen';

const REQUEST_TIMEOUT_MS = 20_000;
const PUBLIC_PATHS = ['/auth/request-code', '/auth/verify', '/auth/refresh', '/health'];

interface ApiClientOptions {
  baseUrl: string;
  secureStorage: KeyValueStorage;
  onSessionExpired(): void;
  onReachabilityChange(isReachable: boolean): void;
}

export interface ApiClient {
  /** The `client` option of every generated request function. Failures throw `ApiError`. */
  client: Client;
  tokens: TokenManager;
}

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

function recordResponseTime(response: AxiosResponse | undefined): void {
  const serverTime = response?.headers['server-time'];
  if (serverTime) {
    recordServerTime(serverTime);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, secureStorage, onSessionExpired, onReachabilityChange } = options;
  const sendRequest = axios.getAdapter(axios.defaults.adapter);

  // An adapter, unlike an interceptor, can resend a request whose body is already serialized.
  const sendAuthenticatedRequest: AxiosAdapter = async (config) => {
    if (PUBLIC_PATHS.some((path) => config.url === baseUrl + path)) {
      return sendRequest(config);
    }
    function sendWithToken(accessToken: string): Promise<AxiosResponse> {
      config.headers.setAuthorization(`Bearer ${accessToken}`, true);
      return sendRequest(config);
    }

    const accessToken = await tokens.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      return sendWithToken(await tokens.replaceAccessToken(accessToken));
    }
  };

  const instance = axios.create({ adapter: sendAuthenticatedRequest, timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.response.use(
    (response) => {
      recordResponseTime(response);
      onReachabilityChange(true);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error) || isCancel(error as unknown)) {
        throw error;
      }
      recordResponseTime(error.response);
      const apiError = toApiError(error);
      onReachabilityChange(apiError.code !== NETWORK_UNREACHABLE);
      throw apiError;
    },
  );

  const client = createClient({ axios: instance, baseURL: baseUrl, throwOnError: true });
  const tokens = createTokenManager({
    secureStorage,
    onSessionExpired,
    requestTokens: async (refreshToken) =>
      (await refreshTokens({ client, body: { refreshToken } })).data,
  });
  return { client, tokens };
}
