import axios from 'axios';
import { getServices } from '../services/serviceRegistry';
import { setIsOnline } from '../store/connectivityStore';
import { getSession, updateSession } from '../store/sessionStore';
import { ApiError, createApiError } from './ApiError';
import { queryClient } from './queryClient';
import { endSession } from './sessionLifecycle';

const REQUEST_TIMEOUT_MS = 15_000;
const HEALTH_PATH = '/health';

/** Requests resolve to the response body and reject with an ApiError. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // The server reads an array as a repeated key, not as axios's default `key[]`.
  paramsSerializer: { indexes: null, encode: encodeURIComponent },
});

/** The request config of a route that takes no bearer token, and whose 401 starts no refresh. */
export const PUBLIC_REQUEST = { isPublic: true };

/** The request config of a create request that is safe to retry. */
export function withIdempotencyKey(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

/** Updates the connectivity store through the interceptors. Never rejects. */
export function probeServer() {
  return apiClient.get(HEALTH_PATH, PUBLIC_REQUEST).catch(() => undefined);
}

function assertSameUser(userId) {
  if (getSession()?.userId === userId) return;
  throw new ApiError({
    code: 'unauthenticated',
    message: 'The session ended while the request was in flight',
  });
}

async function requestTokens() {
  const session = getSession();
  if (!session) throw new ApiError({ code: 'unauthenticated', message: 'No session to refresh' });
  const { userId, refreshToken } = session;

  try {
    const tokens = await apiClient.post('/auth/sessions/refresh', { refreshToken }, PUBLIC_REQUEST);
    assertSameUser(userId);
    await updateSession(tokens);
    return tokens.accessToken;
  } catch (error) {
    if (error.status === 401 && getSession()?.refreshToken === refreshToken) await endSession();
    throw error;
  }
}

let pendingRefresh = null;

/**
 * Resolves to a new access token. Concurrent callers share one request. The session ends only when
 * the server refuses the refresh token, never on a network failure.
 */
export function refreshAccessToken() {
  pendingRefresh ??= requestTokens().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

async function retryWithFreshToken(config) {
  const isTokenCurrent = config.headers.Authorization === `Bearer ${getSession()?.accessToken}`;
  if (isTokenCurrent) await refreshAccessToken();
  return apiClient.request({ ...config, isRetry: true });
}

function recordConnectivity(error, config) {
  // A slow route is not an outage, so a timeout counts only when the health check times out too.
  if (error.code === 'timeout' && config.url !== HEALTH_PATH) probeServer();
  else setIsOnline(error.status !== undefined);
}

function handleRequest(config) {
  const session = getSession();
  config.baseURL = `${getServices().apiUrl}/api/v1`;
  config.sentAt = Date.now();
  if (session && !config.isPublic) {
    config.userId = session.userId;
    config.headers.Authorization = `Bearer ${session.accessToken}`;
  }
  return config;
}

function handleResponse({ config, data }) {
  setIsOnline(true);
  if (config.userId) assertSameUser(config.userId);
  return data;
}

function handleError(axiosError) {
  if (!axios.isAxiosError(axiosError) || axios.isCancel(axiosError)) throw axiosError;
  const { config } = axiosError;
  const error = createApiError(axiosError);
  recordConnectivity(error, config);
  if (!config.userId) throw error;

  assertSameUser(config.userId);
  if (error.status === 401 && !config.isRetry) return retryWithFreshToken(config);
  // A 403 can mean that a moderator changed this account since the profile was read.
  if (error.status === 403) queryClient.invalidateQueries({ queryKey: ['profile'] });
  throw error;
}

apiClient.interceptors.request.use(handleRequest);
apiClient.interceptors.response.use(handleResponse, handleError);
