import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { restoreSession } from '../../src/api/sessionLifecycle';
import { revokePendingSessions } from '../../src/api/sessionRevocation';
import { PROBE_INTERVAL_MS } from '../../src/hooks/useConnectivityMonitor';
import { enqueueMessage } from '../../src/store/outboxStore';
import { readStoredSession } from '../../src/store/sessionStore';
import {
  buildError,
  buildMember,
  buildPage,
  buildProfile,
  buildTokens,
  USER_ID,
} from '../support/fixtures';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { submitCode, submitEmail } from './signInSteps';

const PERSIST_THROTTLE_MS = 1000;
const UNSENT_MESSAGE = { conversationId: 'conversation-1', text: 'Is the barn washed?' };

async function pressAndConfirm(user, name, dialogTitle) {
  await user.press(await screen.findByRole('button', { name }));
  const dialog = await screen.findByLabelText(dialogTitle);
  await user.press(within(dialog).getByRole('button', { name }));
  await advanceTime(10);
}

const signOut = (user) => pressAndConfirm(user, 'Sign out', 'Sign out?');
const deleteAccount = (user) => pressAndConfirm(user, 'Delete account', 'Delete your account?');

async function renderCachedList() {
  mockApi.onGet('/blocks').reply(200, buildPage([buildMember()]));
  const result = await renderApp('/account/blocked-members');
  await screen.findByText('Prairie Ridge');
  await advanceTime(2 * PERSIST_THROTTLE_MS);
  return result;
}

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const { user } = await renderApp('/profile');

    await signOut(user);

    expect(getRequests('delete', '/auth/sessions/current')).toHaveLength(1);
  });

  it('removes the tokens without a connection', async () => {
    const { user } = await renderApp('/profile');
    act(disconnectServer);

    await signOut(user);

    expect(screen).toHavePathname('/sign-in');
    await expect(readStoredSession()).resolves.toBeNull();
  });

  describe('without a connection', () => {
    const REVOKE_URL = '/auth/sessions/current';

    async function signOutOffline() {
      const { user } = await renderApp('/profile');
      act(disconnectServer);
      await signOut(user);
      mockApi.reset();
      mockApi.onGet('/health').reply(200, { status: 'ok' });
    }

    it('revokes the session once the server answers', async () => {
      await signOutOffline();
      mockApi.onPost('/auth/sessions/refresh').reply(200, buildTokens({ accessToken: 'renewed' }));
      mockApi.onDelete(REVOKE_URL).reply(204);

      await advanceTime(PROBE_INTERVAL_MS);
      await advanceTime(10);

      const requests = getRequests('delete', REVOKE_URL);
      expect(requests.map(({ headers }) => headers.Authorization)).toEqual(['Bearer renewed']);
    });

    it.each([
      ['forgets an expired session', 401, 'unauthenticated', 1],
      ['tries again after a server error', 500, 'internal_error', 2],
    ])('%s', async (_behaviour, status, code, expectedCount) => {
      await signOutOffline();
      mockApi.onPost('/auth/sessions/refresh').reply(status, buildError(code));
      await advanceTime(PROBE_INTERVAL_MS);
      await advanceTime(10);

      await act(revokePendingSessions);

      expect(getRequests('post', '/auth/sessions/refresh')).toHaveLength(expectedCount);
    });
  });

  it('warns of unsent messages', async () => {
    await enqueueMessage(USER_ID, UNSENT_MESSAGE);
    const { user } = await renderApp('/profile');

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByText(/deletes 1 unsent message/)).toBeOnTheScreen();
  });

  it('removes the stored cache and the outbox', async () => {
    await enqueueMessage(USER_ID, UNSENT_MESSAGE);
    const { user } = await renderCachedList();
    act(() => router.replace('/profile'));

    await signOut(user);
    await advanceTime(2 * PERSIST_THROTTLE_MS);

    await expect(AsyncStorage.getAllKeys()).resolves.toEqual([]);
  });

  it("shows a second account nothing of the first account's data", async () => {
    const { user } = await renderCachedList();
    act(() => router.replace('/profile'));
    await signOut(user);
    mockApi.onPost('/auth/codes').reply(202);
    mockApi.onPost('/auth/sessions').reply(201, buildTokens({ userId: 'user-second' }));
    mockApi.onGet('/profile').reply(200, buildProfile({ id: 'user-second' }));
    mockApi.onGet('/blocks').networkError();

    await submitEmail(user, 'second@example.com');
    await submitCode(user, '123456');
    await screen.findByRole('tab', { name: 'Profile' });
    act(() => router.push('/account/blocked-members'));

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Prairie Ridge')).not.toBeOnTheScreen();
  });

  it('follows a refused refresh', async () => {
    mockApi.onGet('/blocks').reply(401, buildError('unauthenticated'));
    mockApi.onPost('/auth/sessions/refresh').reply(401, buildError('unauthenticated'));

    await renderApp('/account/blocked-members');

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('returns to sign-in once the server has deleted the account', async () => {
    mockApi.onDelete('/profile').reply(204);
    const { user } = await renderApp('/profile');

    await deleteAccount(user);

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(screen).toHavePathname('/sign-in');
  });

  it('keeps the session when the request fails', async () => {
    mockApi.onDelete('/profile').reply(500, buildError('internal_error'));
    const { user } = await renderApp('/profile');

    await deleteAccount(user);

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/profile');
  });
});

describe('without a connection', () => {
  it('shows the stored list under the offline banner after a restart', async () => {
    await renderCachedList();
    act(disconnectServer);

    await act(restoreSession);
    act(() => router.replace('/account/blocked-members'));

    expect(await screen.findByText('Prairie Ridge')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it('recovers by itself once the server answers', async () => {
    await renderApp('/profile');
    act(disconnectServer);

    mockApi.resetHandlers();
    mockApi.onGet('/health').reply(200, { status: 'ok' });
    await advanceTime(PROBE_INTERVAL_MS);

    expect(screen.queryByText(/You're offline/)).not.toBeOnTheScreen();
  });

  it('offers Retry when no profile is cached', async () => {
    mockApi.onGet('/profile').networkError();
    const { user } = await renderApp('/profile', { profile: null });
    mockApi.onGet('/profile').reply(200, buildProfile());

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Sample Grower')).toBeOnTheScreen();
  });
});
