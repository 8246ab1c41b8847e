import axios, { isAxiosError } from 'axios';
import {
  isSessionFailure,
  RequestError,
  toApiFailure,
  type ApiFailure,
} from './api-failure';
import {
  REQUEST_TIMEOUT_MS,
  type ConnectionOptions,
} from './connection-options';

/** A refusal on these paths concerns the submitted credentials, not the current token. */
const CREDENTIAL_PATHS = [
  '/auth/login',
  '/auth/console-login',
  '/auth/activate',
];

const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export interface HttpRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  responseType?: 'json' | 'blob' | 'text';
  signal?: AbortSignal;
}

export interface HttpClient {
  /** Resolves to the response body, or rejects with a RequestError. */
  sendRequest<Result>(request: HttpRequest): Promise<Result>;
}

function getFailure(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<ApiFailure> | string | null>(error)) {
    return toApiFailure(error);
  }
  const { response, message } = error;
  if (!response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
    return { status: null, code, message };
  }
  // A proxy's error page is not JSON.
  const body = typeof response.data === 'object' ? response.data : null;
  return { code: 'unknown', message, ...body, status: response.status };
}

export function createHttpClient({
  serverUrl,
  getToken,
  onSessionFailure,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ConnectionOptions): HttpClient {
  const client = axios.create({
    baseURL: serverUrl,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
  });

  return {
    async sendRequest<Result>({ body, ...request }: HttpRequest) {
      const token = getToken();
      const isFileTransfer =
        body instanceof Blob || request.responseType === 'blob';
      try {
        const response = await client.request<Result>({
          ...request,
          data: body,
          timeout: isFileTransfer ? FILE_TRANSFER_TIMEOUT_MS : timeoutMs,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
        });
        return response.data;
      } catch (error) {
        const failure = getFailure(error);
        // A late response to an earlier session must not end the current one.
        if (
          isSessionFailure(failure) &&
          token === getToken() &&
          !CREDENTIAL_PATHS.includes(request.url)
        ) {
          onSessionFailure(failure);
        }
        throw new RequestError(failure);
      }
    },
  };
}
