import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { MIN_RETRY_DELAY_MS } from '../../src/api/outboxSender';
import { endSession, startSession } from '../../src/api/sessionLifecycle';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../src/api/socket';
import { clearOutbox, getUnsentMessageCount, useOutboxStore } from '../../src/store/outboxStore';
import { FakeSocket } from '../fakes/FakeSocket';
import { buildError, buildProfile, buildTokens, USER_ID } from '../support/fixtures';
import { mockApi } from '../support/mockApi';
import { advanceTime } from '../support/renderApp';
import {
  buildConversation,
  buildNumberedMessage,
  getSentPayloads,
  mockThread,
  pressAndSettle,
  receiveMessage,
  renderChat,
  runAndSettle,
  sendText,
  THREAD_URL,
} from './support';

const getSentTexts = (socket) => getSentPayloads(socket).map(({ text }) => text);

function buildStoredMessage({ clientId, text }, sequence = 1) {
  return buildNumberedMessage(sequence, { senderId: USER_ID, clientId, text });
}

function acceptLastMessage(socket) {
  const { payload, acknowledge } = socket.sentEvents.at(-1);
  return runAndSettle(() => acknowledge({ message: buildStoredMessage(payload) }));
}

function refuseLastMessage(socket, code, details) {
  return runAndSettle(() => socket.sentEvents.at(-1).acknowledge(buildError(code, details)));
}

/** Loses everything in memory, as the end of the process does. */
async function restartApp() {
  screen.unmount();
  useOutboxStore.setState(useOutboxStore.getInitialState());
  return renderChat();
}

/** Ends the session as a refused refresh does, which leaves the outbox in storage. */
async function switchAccount(userId) {
  await runAndSettle(endSession);
  mockApi.onGet('/profile').reply(200, buildProfile({ id: userId }));
  await runAndSettle(() => startSession(buildTokens({ userId, accessToken: `token-${userId}` })));
  await runAndSettle(() => FakeSocket.current.acceptHandshake());
  await runAndSettle(() => router.push(THREAD_URL));
  return FakeSocket.current;
}

describe('sending', () => {
  it('shows a message as pending while the socket is down', async () => {
    const { user, socket } = await renderChat({ isConnected: false });

    await sendText(user, 'Loading Friday');

    expect(screen.getByText('Loading Friday')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(getSentTexts(socket)).toEqual([]);
  });

  it('shows an acknowledged message as sent', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');

    await acceptLastMessage(socket);

    expect(screen.getByLabelText(/^You: Loading Friday, Sent/)).toBeOnTheScreen();
    expect(getUnsentMessageCount(USER_ID)).toBe(0);
  });

  it('sends each queued message only after the previous one is acknowledged', async () => {
    const { user, socket } = await renderChat({ isConnected: false });
    await sendText(user, 'First');
    await sendText(user, 'Second');

    await runAndSettle(() => socket.acceptHandshake());
    expect(getSentTexts(socket)).toEqual(['First']);

    await acceptLastMessage(socket);
    expect(getSentTexts(socket)).toEqual(['First', 'Second']);
  });

  it('sends a pending message after an app restart', async () => {
    const { user } = await renderChat({ isConnected: false });
    await sendText(user, 'Loading Friday');

    const { socket } = await restartApp();

    expect(getSentTexts(socket)).toEqual(['Loading Friday']);
  });

  it('keeps the text in the input and sends nothing when storage fails', async () => {
    const { user, socket } = await renderChat();
    await user.paste(screen.getByLabelText('Message'), 'Loading Friday');
    await runAndSettle();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));

    await pressAndSettle(user, 'Send');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Loading Friday');
    expect(getSentTexts(socket)).toEqual([]);
  });
});

describe('a lost acknowledgement', () => {
  it('repeats the message with the same clientId after a reconnection', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');

    await runAndSettle(() => socket.dropConnection());
    await runAndSettle(() => socket.acceptHandshake());

    const [firstAttempt] = getSentPayloads(socket);
    expect(getSentPayloads(socket)).toEqual([firstAttempt, firstAttempt]);
  });

  it('shows the message once when its event arrives without it', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');

    await receiveMessage(socket, buildStoredMessage(getSentPayloads(socket)[0]));

    expect(screen.getAllByText('Loading Friday')).toHaveLength(1);
  });

  it('replaces the connection after the timeout', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');

    await advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(socket.handshakeTokens).toHaveLength(2);
  });
});

describe('a refusal', () => {
  it('shows the message as failed, with the reason', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');

    await refuseLastMessage(socket, 'conversation_read_only');

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByText(/This conversation has ended/)).toBeOnTheScreen();
  });

  it('does not block the next message', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'First');
    await sendText(user, 'Second');

    await refuseLastMessage(socket, 'validation_failed');

    expect(getSentTexts(socket)).toEqual(['First', 'Second']);
  });

  it('sends the message again on Retry', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');
    await refuseLastMessage(socket, 'verification_required');

    await pressAndSettle(user, 'Retry');

    expect(getSentTexts(socket)).toEqual(['Loading Friday', 'Loading Friday']);
  });

  it('offers no Retry when the thread turns out to be read-only', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');
    mockThread(buildConversation({ readOnlyReason: 'listing_deleted' }));

    await refuseLastMessage(socket, 'conversation_read_only');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('removes the message on a confirmed Discard', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');
    await refuseLastMessage(socket, 'not_found');

    await pressAndSettle(user, 'Discard');
    await pressAndSettle(user, 'Discard message');

    expect(screen.queryByText('Loading Friday')).not.toBeOnTheScreen();
  });

  it.each(['internal_error', 'storage_unavailable'])('is retried for %s', async (code) => {
    const { user, socket } = await renderChat();
    await sendText(user, 'First');
    await sendText(user, 'Second');

    await refuseLastMessage(socket, code);
    await advanceTime(MIN_RETRY_DELAY_MS);

    expect(getSentTexts(socket)).toEqual(['First', 'First']);
  });

  it('is retried at retryAt for rate_limited', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');
    await refuseLastMessage(socket, 'rate_limited', { retryAt: Date.now() + 20_000 });

    await advanceTime(19_000);
    expect(getSentTexts(socket)).toHaveLength(1);

    await advanceTime(1000);
    expect(getSentTexts(socket)).toHaveLength(2);
  });

  it('is retried on a new connection for unauthenticated', async () => {
    const { user, socket } = await renderChat();
    await sendText(user, 'Loading Friday');

    await refuseLastMessage(socket, 'unauthenticated');
    await runAndSettle(() => socket.acceptHandshake());

    expect(socket.handshakeTokens).toHaveLength(2);
    expect(getSentTexts(socket)).toEqual(['Loading Friday', 'Loading Friday']);
  });
});

describe('a second account on the same phone', () => {
  it("sends none of the first account's messages", async () => {
    const { user, socket: firstSocket } = await renderChat({ isConnected: false });
    await sendText(user, 'Private offer');

    const secondSocket = await switchAccount('user-second');

    expect(secondSocket.handshakeTokens).toEqual(['token-user-second']);
    expect([...getSentTexts(firstSocket), ...getSentTexts(secondSocket)]).toEqual([]);
  });

  it("sees neither the first account's pending message nor its draft", async () => {
    const { user } = await renderChat({ isConnected: false });
    await sendText(user, 'Private offer');
    await user.paste(screen.getByLabelText('Message'), 'Private draft');

    await switchAccount('user-second');

    expect(screen.queryByText('Private offer')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('clearOutbox', () => {
  it('leaves no message or draft in storage', async () => {
    const { user } = await renderChat({ isConnected: false });
    await sendText(user, 'Private offer');
    await user.paste(screen.getByLabelText('Message'), 'Private draft');

    await runAndSettle(() => clearOutbox(USER_ID));

    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toContain('Private');
  });
});
