import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { recordServerTime } from '@/lib/serverTime';
import { ApiError } from './ApiError';
import type { ErrorBody } from './generated/api.schemas';

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
}

let options: ApiClientOptions = {
  baseUrl: '',
  getToken: () => null,
  onUnauthorized: () => undefined,
};

export const httpClient = create({ timeout: 20_000 });

export function configureApiClient(nextOptions: ApiClientOptions): void {
  options = nextOptions;
}

export const getApiClientOptions = () => options;

/** Media URLs in responses are relative to the API's address. A local URI is returned as it is. */
export const resolveUrl = (url: string) => (url.startsWith('/') ? `${options.baseUrl}${url}` : url);

function toApiError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  const { status = 0, data } = error.response ?? {};
  // A response without `code` came from a proxy, not from the API.
  return new ApiError(status, {
    code: data?.code ?? 'network_error',
    message: data?.message ?? error.message,
    details: data?.details,
  });
}

/** Every generated request function calls this. It rejects with an `ApiError`. */
export async function sendRequest<Result>(
  config: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<Result> {
  const token = options.getToken();
  const sentAt = Date.now();
  try {
    const headers = { ...config.headers, Authorization: token ? `Bearer ${token}` : undefined };
    const response = await httpClient.request<Result>({
      ...config,
      baseURL: options.baseUrl,
      headers,
      ...overrides,
    });
    recordServerTime(Number(response.headers['x-server-time']), sentAt, Date.now());
    return response.data;
  } catch (error) {
    const apiError = toApiError(error);
    const isSessionRevoked =
      apiError instanceof ApiError &&
      apiError.code === 'unauthorized' &&
      token !== null &&
      token === options.getToken();
    if (isSessionRevoked) options.onUnauthorized();
    throw apiError;
  }
}
