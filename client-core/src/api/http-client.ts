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

type ErrorResponseData = Partial<ApiFailure> | Blob | string | null;

/** Returns null for a body that is not JSON, such as a proxy's error page. */
async function readErrorBody(
  data: ErrorResponseData,
): Promise<Partial<ApiFailure> | null> {
  if (data instanceof Blob) {
    // `responseType: 'blob'` applies to error responses too.
    const body: unknown = await new Response(data).json().catch(() => null);
    return typeof body === 'object' ? body : null;
  }
  return typeof data === 'object' ? data : null;
}

async function readFailure(error: unknown): Promise<ApiFailure> {
  if (!isAxiosError<ErrorResponseData>(error)) {
    return toApiFailure(error);
  }
  const { response, message } = error;
  if (!response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
    return { status: null, code, message };
  }
  const body = await readErrorBody(response.data);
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
        const failure = await readFailure(error);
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
