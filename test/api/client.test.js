import { AxiosError } from 'axios';
import { apiClient } from '../../src/api/client';
import { setServices } from '../../src/services/serviceRegistry';
import { setIsOnline, useConnectivityStore } from '../../src/store/connectivityStore';
import { getSession, readStoredSession, setSession } from '../../src/store/sessionStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildError, buildPage, buildTokens } from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';

const REFRESH_PATH = '/auth/sessions/refresh';
const NEW_TOKENS = buildTokens({ accessToken: 'access-2' });

const isOnline = () => useConnectivityStore.getState().isOnline;

function acceptOnlyNewToken() {
  mockApi
    .onGet('/blocks')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer access-2'
        ? [200, buildPage()]
        : [401, buildError('unauthenticated')],
    );
}

beforeEach(async () => {
  setServices(createFakeServices());
  await setSession(buildTokens());
});

describe('requests', () => {
  it('repeats the key of an array parameter', () => {
    const uri = apiClient.getUri({ url: '/matches', params: { barnTypes: ['sow', 'nursery'] } });

    expect(uri).toBe('/matches?barnTypes=sow&barnTypes=nursery');
  });

  it('sets a 15 s timeout', async () => {
    mockApi.onGet('/blocks').reply(({ timeout }) => [200, { timeout }]);

    await expect(apiClient.get('/blocks')).resolves.toEqual({ timeout: 15_000 });
  });

  it("rejects with the error body's code and field", async () => {
    await expect(apiClient.get('/zip-codes/00000')).rejects.toMatchObject({
      code: 'zip_not_found',
      field: 'zip',
      status: 400,
    });
  });

  it("rejects a response that arrives after another user's sign-in", async () => {
    mockApi.onGet('/blocks').reply(async () => {
      await setSession(buildTokens({ userId: 'user-second' }));
      return [200, buildPage()];
    });

    await expect(apiClient.get('/blocks')).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('token refresh', () => {
  beforeEach(acceptOnlyNewToken);

  it('retries a 401 with the refreshed token', async () => {
    mockApi.onPost(REFRESH_PATH).reply(200, NEW_TOKENS);

    await expect(apiClient.get('/blocks')).resolves.toEqual(buildPage());
  });

  it('stores the refreshed token', async () => {
    mockApi.onPost(REFRESH_PATH).reply(200, NEW_TOKENS);

    await apiClient.get('/blocks');

    await expect(readStoredSession()).resolves.toEqual(NEW_TOKENS);
  });

  it('shares one refresh between concurrent requests', async () => {
    mockApi.onPost(REFRESH_PATH).reply(200, NEW_TOKENS);

    await Promise.all([1, 2, 3].map(() => apiClient.get('/blocks')));

    expect(getRequests('post', REFRESH_PATH)).toHaveLength(1);
  });

  it('retries a request only once', async () => {
    mockApi.onPost(REFRESH_PATH).reply(200, buildTokens({ accessToken: 'access-refused' }));

    await expect(apiClient.get('/blocks')).rejects.toMatchObject({ status: 401 });

    expect(getRequests('get', '/blocks')).toHaveLength(2);
  });

  it('signs out when the refresh is refused', async () => {
    mockApi.onPost(REFRESH_PATH).reply(401, buildError('unauthenticated'));

    await expect(apiClient.get('/blocks')).rejects.toMatchObject({ code: 'unauthenticated' });

    await expect(readStoredSession()).resolves.toBeNull();
  });

  it.each([
    ['a network failure', (route) => route.networkError()],
    ['a timeout', (route) => route.timeout()],
    ['a 500', (route) => route.reply(500, buildError('internal_error'))],
    ['a 429', (route) => route.reply(429, buildError('rate_limited'))],
  ])('keeps the session when the refresh ends in %s', async (_description, mockFailure) => {
    mockFailure(mockApi.onPost(REFRESH_PATH));

    await expect(apiClient.get('/blocks')).rejects.toThrow();

    expect(getSession()).toEqual(buildTokens());
  });
});

describe('connectivity', () => {
  it('goes offline after a network failure', async () => {
    mockApi.onGet('/blocks').networkError();

    await expect(apiClient.get('/blocks')).rejects.toMatchObject({ code: 'network_unavailable' });

    expect(isOnline()).toBe(false);
  });

  it("goes offline after a reverse proxy's 502", async () => {
    mockApi.onGet('/blocks').reply(502, '<html>Bad Gateway</html>');

    await expect(apiClient.get('/blocks')).rejects.toMatchObject({ code: 'network_unavailable' });

    expect(isOnline()).toBe(false);
  });

  it('stays online after the timeout of one route', async () => {
    mockApi.onGet('/blocks').timeout();
    mockApi.onGet('/health').reply(200, { status: 'ok' });

    await expect(apiClient.get('/blocks')).rejects.toMatchObject({ code: 'timeout' });

    expect(isOnline()).toBe(true);
  });

  it('reports a network error that arrives at the timeout as a timeout, as Android needs', async () => {
    const dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
    mockApi.onGet('/health').reply(200, { status: 'ok' });
    mockApi.onGet('/blocks').reply((config) => {
      dateNowSpy.mockReturnValue(config.timeout);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    });

    const error = await apiClient.get('/blocks').catch((rejection) => rejection);
    dateNowSpy.mockRestore();

    expect(error.code).toBe('timeout');
  });

  it("overrides NetInfo's offline state with a successful request", async () => {
    setIsOnline(false);

    await apiClient.get('/zip-codes/50010');

    expect(isOnline()).toBe(true);
  });
});
