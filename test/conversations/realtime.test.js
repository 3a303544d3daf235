import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { queryClient } from '../../src/api/queryClient';
import { endSession } from '../../src/api/sessionLifecycle';
import { HANDSHAKE_RETRY_DELAY_MS } from '../../src/api/socket';
import { FALLBACK_POLL_INTERVAL_MS } from '../../src/hooks/useFallbackPolling';
import { updateSession } from '../../src/store/sessionStore';
import { buildError, buildPage, buildProfile, buildTokens, USER_ID } from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { advanceTime } from '../support/renderApp';
import {
  buildConversation,
  buildNumberedMessage,
  MESSAGES_URL,
  mockThread,
  receiveEvent,
  receiveMessage,
  renderChat,
  runAndSettle,
  THREAD_URL,
} from './support';

const REFRESH_URL = '/auth/sessions/refresh';
const ALERT_EVENT = { alert: { id: 'alert-1', listingType: 'facility' } };
const STATUS_MESSAGE = buildNumberedMessage(1, { kind: 'status', dealStatus: 'reserved' });

const refuseToken = (socket) =>
  runAndSettle(() => socket.refuseHandshake(buildError('unauthenticated')));

afterEach(() => runAndSettle(() => focusManager.setFocused(undefined)));

describe('the connection', () => {
  beforeEach(() => {
    mockApi.onPost(REFRESH_URL).reply(200, buildTokens({ accessToken: 'access-2' }));
  });

  it('connects again with a refreshed token after a refused handshake', async () => {
    const { socket } = await renderChat({ isConnected: false });

    await refuseToken(socket);

    expect(socket.handshakeTokens).toEqual(['access-1', 'access-2']);
  });

  it('waits before the next attempt when the refreshed token is refused too', async () => {
    const { socket } = await renderChat({ isConnected: false });
    await refuseToken(socket);

    await refuseToken(socket);
    expect(socket.handshakeTokens).toHaveLength(2);

    await advanceTime(HANDSHAKE_RETRY_DELAY_MS);
    expect(socket.handshakeTokens).toHaveLength(3);
  });

  it('connects again after the server disconnects it', async () => {
    const { socket } = await renderChat();

    await runAndSettle(() => socket.dropConnection('io server disconnect'));

    expect(socket.handshakeTokens).toHaveLength(2);
  });

  it('reconnects with the latest token on returning to the foreground', async () => {
    const { socket } = await renderChat();
    await runAndSettle(() => focusManager.setFocused(false));
    await runAndSettle(() => updateSession({ accessToken: 'access-2' }));

    await runAndSettle(() => focusManager.setFocused(true));

    expect(socket.handshakeTokens).toEqual(['access-1', 'access-2']);
  });

  it('closes at sign-out', async () => {
    const { socket } = await renderChat();

    await runAndSettle(endSession);

    expect(socket.active).toBe(false);
  });
});

describe('backfill', () => {
  const [first, second, third] = [1, 2, 3].map((sequence) => buildNumberedMessage(sequence));

  it('loads the messages that were missed while the socket was down', async () => {
    const { socket } = await renderChat({ messages: [first] });
    await runAndSettle(() => socket.dropConnection());
    mockThread(buildConversation(), [first, second]);

    await runAndSettle(() => socket.acceptHandshake());

    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  it('loads the missing message when an event skips a sequence', async () => {
    const { socket } = await renderChat({ messages: [first] });
    mockThread(buildConversation(), [first, second, third]);

    await receiveMessage(socket, third);

    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  it('keeps a message that arrives while an older response is in flight', async () => {
    const { socket } = await renderChat({ messages: [first], isConnected: false });
    let respond;
    mockApi.onGet(MESSAGES_URL).reply(() => new Promise((resolve) => (respond = resolve)));
    await runAndSettle(() => socket.acceptHandshake());

    await receiveMessage(socket, second);
    await runAndSettle(() => respond([200, buildPage([first])]));

    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  it('polls the history over HTTP while the socket is down', async () => {
    await renderChat({ messages: [first], isConnected: false });
    mockThread(buildConversation(), [first, second]);

    await advanceTime(FALLBACK_POLL_INTERVAL_MS);

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  it('does not poll while the socket is connected', async () => {
    await renderChat();
    mockApi.resetHistory();

    await advanceTime(FALLBACK_POLL_INTERVAL_MS * 2);

    expect(getRequests('get', MESSAGES_URL)).toEqual([]);
  });
});

describe('a message that a moderator removes', () => {
  const messages = [buildNumberedMessage(1)];
  const removedMessage = buildNumberedMessage(1, {
    isRemoved: true,
    text: 'Removed by a moderator',
  });
  const conversation = buildConversation({ lastMessage: removedMessage });

  it('is replaced in the open thread', async () => {
    const { socket } = await renderChat({ messages });

    await receiveEvent(socket, 'message:removed', { message: removedMessage, conversation });

    expect(screen.getByText('Removed by a moderator')).toBeOnTheScreen();
    expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
  });

  it('is replaced on reconnection when the event was missed', async () => {
    const { socket } = await renderChat({ messages, isConnected: false });
    mockThread(conversation, [removedMessage]);

    await runAndSettle(() => socket.acceptHandshake());

    expect(screen.getByText('Removed by a moderator')).toBeOnTheScreen();
    expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
  });
});

describe('invalidation', () => {
  it.each([
    ['status:change', 'facilities', { conversation: buildConversation() }],
    ['status:change', 'matches', { conversation: buildConversation() }],
    ['alert:new', 'alerts', ALERT_EVENT],
  ])('%s invalidates %s', async (eventName, resourceName, payload) => {
    const { socket } = await renderChat();
    queryClient.setQueryData([resourceName], buildPage());

    await receiveEvent(socket, eventName, payload);

    expect(queryClient.getQueryState([resourceName]).isInvalidated).toBe(true);
  });
});

describe('notifications', () => {
  it('announces a message without its sender or text', async () => {
    const { socket, services } = await renderChat({ url: '/chats' });

    await receiveMessage(socket, buildNumberedMessage(1));

    expect(services.push.shownMessages).toEqual([
      { title: 'New message', body: 'Open the chat to read it.', url: THREAD_URL },
    ]);
  });

  it('announces a deal change', async () => {
    const { socket, services } = await renderChat({ url: '/chats' });

    await receiveMessage(socket, STATUS_MESSAGE);

    expect(services.push.shownMessages).toMatchObject([{ title: 'Deal update', url: THREAD_URL }]);
  });

  it('announces an alert with a link to the alerts', async () => {
    const { socket, services } = await renderChat();

    await receiveEvent(socket, 'alert:new', ALERT_EVENT);

    expect(services.push.shownMessages).toMatchObject([{ url: '/alerts' }]);
  });

  it('shows none for the open thread', async () => {
    const { socket, services } = await renderChat();

    await receiveMessage(socket, buildNumberedMessage(1));

    expect(services.push.shownMessages).toEqual([]);
  });

  it('shows one for the open thread while the app is in the background', async () => {
    const { socket, services } = await renderChat();
    await runAndSettle(() => focusManager.setFocused(false));

    await receiveMessage(socket, buildNumberedMessage(1));

    expect(services.push.shownMessages).toHaveLength(1);
  });

  it("shows none for the user's own message", async () => {
    const { socket, services } = await renderChat({ url: '/chats' });

    await receiveMessage(socket, buildNumberedMessage(1, { senderId: USER_ID }));

    expect(services.push.shownMessages).toEqual([]);
  });

  it.each([
    ['messagePush', (socket) => receiveMessage(socket, buildNumberedMessage(1))],
    ['dealPush', (socket) => receiveMessage(socket, STATUS_MESSAGE)],
    ['alertPush', (socket) => receiveEvent(socket, 'alert:new', ALERT_EVENT)],
  ])('shows none while %s is off', async (setting, receive) => {
    const notificationSettings = { ...buildProfile().notificationSettings, [setting]: false };
    const profile = buildProfile({ notificationSettings });
    const { socket, services } = await renderChat({ url: '/chats', profile });

    await receive(socket);

    expect(services.push.shownMessages).toEqual([]);
  });

  it('opens the thread on a tap', async () => {
    const { services } = await renderChat({ url: '/chats' });

    await runAndSettle(() => services.push.tapMessage({ url: THREAD_URL }));

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });
});
