import { create, type AxiosRequestConfig } from 'axios';

import { ApiError, convertToApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiConfiguration = {
  baseUrl: string;
  deviceId: string;
  getToken: () => string | null;
  onSessionRejected: (code: 'not_authenticated' | 'account_deleted') => Promise<void>;
};

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

let configuration: ApiConfiguration | undefined;

export function configureApi(options: ApiConfiguration): void {
  configuration = { ...options, baseUrl: options.baseUrl.replace(/\/+$/, '') };
}

export function getApiConfiguration(): ApiConfiguration {
  if (!configuration) throw new Error('configureApi must be called before the first request.');
  return configuration;
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function sendRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
  const { baseUrl, deviceId, getToken, onSessionRejected } = getApiConfiguration();
  const token = getToken();
  const headers = { 'X-Device-Id': deviceId, ...(token && { Authorization: `Bearer ${token}` }) };

  const [outcome] = await Promise.allSettled([
    httpClient.request<Body>({ ...request, baseURL: baseUrl, headers }),
  ]);
  // A response to an earlier session must neither restore its data nor end the current session.
  if (token && token !== getToken()) throw new ApiError('session_ended', 'You were signed out.');
  if (outcome.status === 'fulfilled') return outcome.value.data;

  const error = convertToApiError(outcome.reason);
  if (token && (error.code === 'not_authenticated' || error.code === 'account_deleted')) {
    await onSessionRejected(error.code);
  }
  throw error;
}
