import type { AxiosError, AxiosResponse } from 'axios';

export const NETWORK_UNREACHABLE = 'network_unreachable';

/** What a proxy answers when the server behind it is down. */
const GATEWAY_FAILURE_STATUSES = [502, 503, 504];

/** A failed request. `code` and `parameters` come from the server's problem details. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: string,
    /** Null when no response arrived. */
    readonly status: number | null,
    readonly parameters: Record<string, unknown> = {},
  ) {
    super(`Request failed with code ${code} and status ${status}.`);
  }
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

function parseProblem({ data, config, headers }: AxiosResponse): Record<string, unknown> {
  const isJson = String(headers['content-type']).includes('json');
  if (isJson && config.responseType === 'arraybuffer') {
    return JSON.parse(new TextDecoder().decode(data));
  }
  return isJson ? data : {};
}

export function toApiError({ response }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(NETWORK_UNREACHABLE, null);
  }
  const { code, ...parameters } = parseProblem(response) ?? {};
  if (typeof code === 'string') {
    return new ApiError(code, response.status, parameters);
  }
  const isServerDown = GATEWAY_FAILURE_STATUSES.includes(response.status);
  return new ApiError(isServerDown ? NETWORK_UNREACHABLE : 'unexpected_response', response.status);
}
