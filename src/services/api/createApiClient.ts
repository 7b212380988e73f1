import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { ApiError } from './ApiError';
import type { Problem } from './generated/schema';
import type { ApiPath, HttpMethod, RequestOptions, ResponseBody } from './requestTypes';

const REQUEST_TIMEOUT_MS = 15_000;

type RequestFunction<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: object extends RequestOptions<Method, Path>
    ? [RequestOptions<Method, Path>?]
    : [RequestOptions<Method, Path>]
) => Promise<ResponseBody<Method, Path>>;

/** Typed by the OpenAPI paths. Every request resolves to its body or rejects with an `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: RequestFunction<Method> };

interface Credentials {
  sessionToken: string;
  /** Called when the server refuses `sessionToken` with status 401. */
  onUnauthenticated?: () => void;
}

interface UntypedOptions {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function convertToApiError({ response, code }: AxiosError<Problem | undefined>): ApiError {
  // A proxy's error page has a status but no problem details.
  if (response) return new ApiError(response.data?.code ?? 'internalError', response.status);
  return new ApiError(code === AxiosError.ERR_CANCELED ? 'timeout' : 'unreachable');
}

export function createApiClient(apiUrl: string, credentials?: Credentials): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    headers: credentials && { Authorization: `Bearer ${credentials.sessionToken}` },
  });
  http.interceptors.response.use(undefined, (error: AxiosError<Problem | undefined>) => {
    if (error.response?.status === 401) credentials?.onUnauthenticated?.();
    throw convertToApiError(error);
  });

  function createRequestFunction<Method extends HttpMethod>(
    method: Method,
  ): RequestFunction<Method> {
    return async (pathTemplate, ...[options]) => {
      if (!onlineManager.isOnline()) throw new ApiError('offline');

      const { path = {}, query, body } = (options ?? {}) as UntypedOptions;
      const url = pathTemplate.replace(/{(\w+)}/g, (_, name) =>
        encodeURIComponent(`${path[name]}`),
      );
      // axios's `timeout` is left to the platform. iOS restarts it whenever data arrives, and
      // Android reports its expiry as a network error.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      const response = await http
        .request({ method, url, params: query, data: body, signal: controller.signal })
        .finally(() => clearTimeout(timer));
      return response.data;
    };
  }

  return {
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
  };
}
