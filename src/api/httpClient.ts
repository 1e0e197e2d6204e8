import { errorBodySchema } from '@curbnote/common';
import axios, {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { ApiError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;
export const MODEL_TIMEOUT_MS = 30_000;
export const UPLOAD_TIMEOUT_MS = 120_000;

/** What ties an HTTP client to one signed-in session. */
type SessionBinding = {
  token: string;
  /** Aborts the requests in flight and refuses later ones. */
  signal?: AbortSignal;
  isOffline?: () => boolean;
  onExpired?: () => void;
};

export type HttpClientOptions = {
  baseUrl: string;
  /** The transport. The default is XMLHttpRequest. */
  adapter?: AxiosAdapter;
  session?: SessionBinding;
};

type RequestOptions = Pick<
  AxiosRequestConfig,
  'data' | 'params' | 'onUploadProgress'
> & { timeoutMs?: number };

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type HttpClient = {
  baseUrl: string;
  headers: Record<string, string>;
  /** Resolves with the response body, or rejects with an ApiError. */
  sendRequest: <Body>(
    method: HttpMethod,
    url: string,
    options?: RequestOptions,
  ) => Promise<Body>;
};

/** A captive portal answers 200 with HTML, which must not pass for a result. */
function assertJsonBody(response: AxiosResponse): AxiosResponse {
  if (response.status !== 204 && typeof response.data !== 'object') {
    throw new Error(`The body of a ${response.status} response is not JSON.`);
  }
  return response;
}

function convertToApiError(error: unknown): ApiError {
  if (!axios.isAxiosError(error) || !error.response?.status) {
    return new ApiError('no_network', 'No network');
  }
  const { data, headers, status } = error.response;
  const retryAfterMs = (Number(headers['retry-after']) || 0) * 1000;
  const body = errorBodySchema.safeParse(data);
  if (body.success) {
    return new ApiError(body.data.code, body.data.message, retryAfterMs);
  }
  return new ApiError(
    status === 429 ? 'rate_limited' : 'gateway_error',
    'Curbnote is unavailable right now. Try again in a moment.',
    retryAfterMs,
  );
}

export function createHttpClient({
  baseUrl,
  adapter,
  session,
}: HttpClientOptions): HttpClient {
  // No default Content-Type: a JSON one makes axios serialize FormData as JSON.
  const headers: Record<string, string> = session
    ? { Authorization: `Bearer ${session.token}` }
    : {};
  const instance = axios.create({
    baseURL: baseUrl,
    adapter,
    headers,
    // Serializes an array as `status=a&status=b`.
    paramsSerializer: { indexes: null },
  });
  instance.interceptors.response.use(assertJsonBody);

  function assertSessionIsOpen(): void {
    if (session?.signal?.aborted) {
      throw new ApiError('session_expired', 'Sign in again to continue.');
    }
  }

  async function sendRequest<Body>(
    method: HttpMethod,
    url: string,
    { timeoutMs = DEFAULT_TIMEOUT_MS, ...config }: RequestOptions = {},
  ): Promise<Body> {
    assertSessionIsOpen();
    if (session?.isOffline?.()) {
      throw new ApiError(
        'no_network',
        'Needs connection. Try again when you’re back online.',
      );
    }

    // Android reports axios's own timeout as a network error.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    session?.signal?.addEventListener('abort', abortRequest);
    try {
      const response = await instance.request<Body>({
        ...config,
        method,
        url,
        signal: controller.signal,
      });
      return response.data;
    } catch (error) {
      assertSessionIsOpen();
      if (controller.signal.aborted) {
        throw new ApiError('timeout', 'That took too long. Try again.');
      }
      const apiError = convertToApiError(error);
      if (apiError.code === 'session_expired') {
        session?.onExpired?.();
      }
      throw apiError;
    } finally {
      clearTimeout(timer);
      session?.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return { baseUrl, headers, sendRequest };
}
