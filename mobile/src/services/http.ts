/** The one HTTP client. It stamps every reply, and reduces every failure to a RequestFailure. */

import type { ErrorReply } from '@outage/contract';
import { API_PREFIX, DEMO_HEADER, SECOND } from '@outage/contract/rules';
import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { RequestFailure, type Reply } from '../domain/reads';
import { SERVER_ORIGIN } from './config';

const NO_CONTENT = 204;
const TOO_MANY_REQUESTS = 429;
const CAPTIVE_PORTAL = 511;

export const http = create({
  baseURL: SERVER_ORIGIN + API_PREFIX,
  timeout: 10 * SECOND,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

function hasJson(response: AxiosResponse): boolean {
  return typeof response.data === 'object' && response.data !== null;
}

function failureIn(response: AxiosResponse): RequestFailure | undefined {
  const { status } = response;
  if (status === NO_CONTENT || (status < 300 && hasJson(response))) return undefined;

  const { code, retryAt }: Partial<ErrorReply> = hasJson(response) ? response.data : {};
  if (status >= 500 && status !== CAPTIVE_PORTAL) return new RequestFailure('server', code);
  if (status === TOO_MANY_REQUESTS) return new RequestFailure('throttled', code, retryAt);
  return new RequestFailure(code ? 'refused' : 'unreachable', code);
}

export async function send<Body>(request: AxiosRequestConfig): Promise<Reply<Body>> {
  if (!onlineManager.isOnline()) throw new RequestFailure('offline');

  const response = await http.request<Body>(request).catch((error: unknown) => {
    const timedOut = isAxiosError(error) && error.code === 'ETIMEDOUT';
    throw new RequestFailure(timedOut ? 'timeout' : 'unreachable');
  });
  const failure = failureIn(response);
  if (failure) throw failure;

  const fetchedAt = Date.now();
  const servedAt = Date.parse(String(response.headers.date)) || fetchedAt;
  return { body: response.data, fetchedAt, servedAt };
}

/** Tells `listener`, at each good API reply, whether the server's reports are simulated. */
export function watchDemoHeader(listener: (demo: boolean) => void): () => void {
  const interceptor = http.interceptors.response.use((response) => {
    if (response.status < 300 && hasJson(response)) listener(DEMO_HEADER in response.headers);
    return response;
  });
  return () => http.interceptors.response.eject(interceptor);
}
