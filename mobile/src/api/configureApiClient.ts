import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { client } from './generated/client.gen';

export const API_BASE_PATH = '/api/v1';
const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiOrigin: string;
  getToken(): string | undefined;
  onSessionExpired(): void;
}

export function createAuthorizationHeader(token: string): string {
  return `Bearer ${token}`;
}

/** A Wi-Fi portal answers every request with a page; that must not count as an accepted upload. */
function assertApiResponse(response: AxiosResponse): AxiosResponse {
  const contentType = String(response.headers['content-type']);
  if (response.status !== 204 && !contentType.includes('json')) {
    throw new AxiosError(
      `Response has content type ${contentType}, expected JSON`,
      AxiosError.ERR_NETWORK,
    );
  }
  onlineManager.setOnline(true);
  return response;
}

/** Connects the generated client to the server, the session and the online state. */
export function configureApiClient({
  apiOrigin,
  getToken,
  onSessionExpired,
}: ApiClientOptions): void {
  function getAuthorizationHeader(): string | undefined {
    const token = getToken();
    return token && createAuthorizationHeader(token);
  }

  function handleFailure(error: unknown): never {
    if (!isAxiosError(error)) throw error;
    const requestHeader = error.config?.headers.Authorization;
    const code = getFailureCode(error);
    if (!isCancel(error))
      onlineManager.setOnline(code !== 'network_error' && code !== 'service_unavailable');
    // A late 401 for an earlier session must not end the current one.
    if (code === 'unauthenticated' && requestHeader && requestHeader === getAuthorizationHeader())
      onSessionExpired();
    throw error;
  }

  client.setConfig({ baseURL: apiOrigin + API_BASE_PATH, timeout: REQUEST_TIMEOUT_MS });
  const { interceptors } = client.instance;
  interceptors.request.clear();
  interceptors.response.clear();
  interceptors.request.use((request) => {
    request.headers.Authorization ??= getAuthorizationHeader();
    return request;
  });
  interceptors.response.use(assertApiResponse);
  interceptors.response.use(undefined, handleFailure);
}
