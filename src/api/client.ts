import createClient from 'openapi-fetch';

import { getDevice } from '@/device';
import { useSession } from '@/session/store';

import { ApiError, createResponseError } from './ApiError';
import { setServerReachable, useConnectivity } from './connectivity';
import type { ApiPaths } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const PROBE_INTERVAL_MS = 5000;

// `Request` needs an absolute URL when it is built, and the device is unknown at import time.
const PLACEHOLDER_ORIGIN = 'http://api.invalid';

async function fetchWithTimeout(request: Request): Promise<{ response: Response; body: string }> {
  if (!useConnectivity.getState().hasNetwork) throw new ApiError({ code: 'offline' });

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request.url.replace(PLACEHOLDER_ORIGIN, getDevice().apiUrl), {
      method: request.method,
      headers: request.headers,
      body: (await request.text()) || undefined,
      signal: controller.signal,
    });
    const body = await response.text();
    // A captive portal answers any request with its own page.
    if (response.ok && response.headers.get('Content-Type')?.includes('html')) {
      throw new TypeError(`${request.method} was answered with HTML, not JSON`);
    }
    setServerReachable(true);
    return { response, body };
  } catch (error) {
    if (controller.signal.aborted) throw new ApiError({ code: 'timeout' });
    setServerReachable(false);
    throw new ApiError({ code: 'offline', detail: String(error) });
  } finally {
    clearTimeout(timer);
  }
}

/** While the server counts as unreachable, asks it whether that is still so. */
export function startReachabilityProbe(): () => void {
  let isProbing = false;
  const timer = setInterval(async () => {
    if (isProbing || useConnectivity.getState().isServerReachable) return;
    isProbing = true;
    // `fetchWithTimeout` records the outcome.
    await Promise.allSettled([fetchWithTimeout(new Request(`${PLACEHOLDER_ORIGIN}/health/live`))]);
    isProbing = false;
  }, PROBE_INTERVAL_MS);
  return () => clearInterval(timer);
}

async function sendRequest(request: Request): Promise<Response> {
  const { token, user } = useSession.getState();
  const usesSession = token !== undefined && !request.headers.has('Authorization');
  if (usesSession) request.headers.set('Authorization', `Bearer ${token}`);

  const { response, body } = await fetchWithTimeout(request);
  // The caller would store this response in the cache that the next account uses.
  if (usesSession && useSession.getState().user?.id !== user?.id) {
    throw new ApiError({ code: 'session_ended', status: 401 });
  }
  if (response.ok) return new Response(body || null, { status: response.status });

  if (usesSession && response.status === 401) useSession.setState({ rejectedToken: token });
  throw createResponseError(response, body);
}

/** The typed API client. Paths omit `/api/v1`. Every failure rejects with an `ApiError`. */
export const api = createClient<ApiPaths>({
  baseUrl: `${PLACEHOLDER_ORIGIN}/api/v1`,
  fetch: sendRequest,
});

/** Resolves to the body of a call: `unwrapResponse(api.GET('/me'))`. */
export async function unwrapResponse<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
