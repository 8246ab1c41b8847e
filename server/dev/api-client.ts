import { SECOND_MS } from '../src/clock.ts';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH';

export interface ApiClient {
  /** Resolves to the JSON response body, unvalidated. Rejects with ApiResponseError unless the status is 2xx. */
  request<Body = unknown>(
    method: HttpMethod,
    path: string,
    body?: unknown,
  ): Promise<Body>;
}

export class ApiResponseError extends Error {
  readonly status: number;

  constructor(requestLine: string, status: number, responseText: string) {
    super(`${requestLine} responded with status ${status}: ${responseText}`);
    this.status = status;
  }
}

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  return {
    async request<Body>(method: HttpMethod, path: string, body?: unknown) {
      const response = await fetch(new URL(path, serverUrl), {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const text = await response.text();
      if (!response.ok) {
        throw new ApiResponseError(`${method} ${path}`, response.status, text);
      }
      return JSON.parse(text || 'null') as Body;
    },
  };
}
