import MockAdapter from 'axios-mock-adapter';
import { apiClient } from '../../src/api/client';
import { clearQueryCache } from '../../src/api/queryPersistence';
import { setIsOnline } from '../../src/store/connectivityStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { buildError, buildZipCode } from './fixtures';

/** The server of the app's tests. A later handler for the same route replaces the earlier one. */
export const mockApi = new MockAdapter(apiClient);

beforeEach(async () => {
  await clearQueryCache();
  useSessionStore.setState({ session: undefined });
  setIsOnline(true);

  mockApi.reset();
  mockApi.onGet('/profile').reply(404, buildError('not_found'));
  mockApi.onGet('/unread-counts').reply(200, { messageCount: 0, alertCount: 0 });
  mockApi.onGet('/zip-codes/50010').reply(200, buildZipCode());
  mockApi.onGet('/zip-codes/00000').reply(400, buildError('zip_not_found', { field: 'zip' }));
});

/** The recorded requests to `url`, each with its parsed JSON `body`. */
export function getRequests(method, url) {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map(({ data, params, headers }) => ({
      body: typeof data === 'string' ? JSON.parse(data) : data,
      params,
      headers,
    }));
}

/** Makes every request fail as it does without a signal, until the test adds handlers again. */
export function disconnectServer() {
  mockApi.resetHandlers();
  mockApi.onAny().networkError();
  setIsOnline(false);
}
