import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { Linking } from 'react-native';
import * as formatters from '../../src/utils/formatters';
import { buildError, buildMember, buildPage, buildProfile, USER_ID } from '../support/fixtures';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import {
  buildConversation,
  buildNumberedMessage,
  CONVERSATION_ID,
  getSentPayloads,
  MESSAGES_URL,
  mockThread,
  OTHER_USER_ID,
  pressAndSettle,
  receiveEvent,
  receiveMessage,
  renderChat,
  runAndSettle,
  sendText,
  THREAD_URL,
} from './support';

const IDENTITY = { realName: 'Sample Owner', company: 'Example Barns', phone: '(515) 555-0102' };
const IDENTITY_MESSAGE = buildNumberedMessage(1, { kind: 'identity' });
const ANONYMOUS_CONVERSATION = buildConversation({ identityShared: { [USER_ID]: false } });

describe('the history', () => {
  it('separates the days', async () => {
    const sentAt = subDays(Date.now(), 1).getTime();

    await renderChat({ messages: [buildNumberedMessage(1, { sentAt }), buildNumberedMessage(2)] });

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('loads the older page when its start is in view', async () => {
    mockThread(buildConversation());
    mockApi
      .onGet(MESSAGES_URL)
      .reply(({ params }) => [
        200,
        params.cursor
          ? buildPage([buildNumberedMessage(1)])
          : buildPage([buildNumberedMessage(2)], 'older'),
      ]);

    await renderApp(THREAD_URL);

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('renders no earlier message again when a new one arrives', async () => {
    const messages = [1, 2, 3].map((sequence) => buildNumberedMessage(sequence));
    const { socket } = await renderChat({ messages });
    const newMessage = buildNumberedMessage(4, { sentAt: messages[2].sentAt + 1 });
    // Every render of a message formats its time once.
    const formatTime = jest.spyOn(formatters, 'formatTime');

    await receiveMessage(socket, newMessage);

    expect(formatTime.mock.calls).toEqual([[newMessage.sentAt]]);
  });

  it('offers Retry when the messages fail to load', async () => {
    mockThread(buildConversation());
    mockApi.onGet(MESSAGES_URL).reply(500, buildError('internal_error'));
    const { user } = await renderApp(THREAD_URL);
    await screen.findByText("Some messages didn't load");
    mockThread(buildConversation(), [buildNumberedMessage(1)]);

    await pressAndSettle(user, 'Retry loading messages');

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  it('says "Not available" for a thread of other members', async () => {
    mockApi.onGet(THREAD_URL).reply(404, buildError('not_found'));

    await renderApp(THREAD_URL);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

describe('read state', () => {
  it('reports an incoming message as read while the thread is open', async () => {
    const { socket } = await renderChat();

    await receiveMessage(socket, buildNumberedMessage(1), { unread: { [USER_ID]: 1 } });

    expect(getSentPayloads(socket, 'read')).toEqual([
      { conversationId: CONVERSATION_ID, sequence: 1 },
    ]);
  });

  it('reports nothing as read when the messages failed to load', async () => {
    const lastMessage = buildNumberedMessage(3);
    const conversation = buildConversation({ lastMessage, unread: { [USER_ID]: 3 } });
    const { user, socket } = await renderChat({ url: '/chats', conversation });
    mockApi.onGet(MESSAGES_URL).reply(500, buildError('internal_error'));

    await pressAndSettle(user, /^Prairie Ridge/);

    expect(screen.getByText("Some messages didn't load")).toBeOnTheScreen();
    expect(getSentPayloads(socket, 'read')).toEqual([]);
  });

  it('marks the latest own message once the other member has read it', async () => {
    const messages = [buildNumberedMessage(1, { senderId: USER_ID })];
    const { socket } = await renderChat({ messages });
    const conversation = buildConversation({ lastReadSequence: { [OTHER_USER_ID]: 1 } });

    await receiveEvent(socket, 'read', { userId: OTHER_USER_ID, conversation });

    expect(screen.getByLabelText(/^You: Message 1, Read/)).toBeOnTheScreen();
  });
});

describe('the input', () => {
  it('refuses a blank message', async () => {
    const { user, socket } = await renderChat();

    await sendText(user, '  \n');

    expect(screen.getByText('Type a message first')).toBeOnTheScreen();
    expect(getSentPayloads(socket)).toEqual([]);
  });

  it('refuses an over-long message and keeps its text', async () => {
    const { user } = await renderChat();
    const text = 'a'.repeat(2001);

    await sendText(user, text);

    expect(screen.getByText('Keep it to 2,000 characters (now 2,001)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  });

  it('counts an emoji as one character', async () => {
    const { user, socket } = await renderChat();

    await sendText(user, '🐖'.repeat(2000));

    expect(getSentPayloads(socket)).toHaveLength(1);
  });

  it('restores the draft when the thread is opened again', async () => {
    const { user } = await renderChat({ url: '/chats' });
    await pressAndSettle(user, /^Prairie Ridge/);
    await user.paste(screen.getByLabelText('Message'), 'About the rate');

    await pressAndSettle(user, 'Back');
    await pressAndSettle(user, /^Prairie Ridge/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('About the rate');
  });
});

describe('identity', () => {
  it("calls the number on the other member's card", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const conversation = buildConversation({ otherIdentity: IDENTITY });
    const { user } = await renderChat({ conversation, messages: [IDENTITY_MESSAGE] });

    await pressAndSettle(user, 'Call Sample Owner');

    expect(openUrl).toHaveBeenCalledWith('tel:5155550102');
  });

  it('offers no call on a card without a phone', async () => {
    const conversation = buildConversation({ otherIdentity: { ...IDENTITY, phone: null } });

    await renderChat({ conversation, messages: [IDENTITY_MESSAGE] });

    expect(screen.getByText('Example Barns')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call/ })).not.toBeOnTheScreen();
  });

  it('shares the own identity after consent', async () => {
    mockApi.onPost(`${THREAD_URL}/identity`).reply(200, buildConversation());
    const { user } = await renderChat({ conversation: ANONYMOUS_CONVERSATION });

    await pressAndSettle(user, 'Share my identity');
    await pressAndSettle(user, 'Share');

    expect(screen.queryByRole('button', { name: 'Share my identity' })).not.toBeOnTheScreen();
  });

  it('disables sharing offline', async () => {
    await renderChat({ conversation: ANONYMOUS_CONVERSATION, isConnected: false });

    await runAndSettle(disconnectServer);

    expect(screen.getByRole('button', { name: 'Share my identity' })).toBeDisabled();
  });
});

describe('a read-only thread', () => {
  it.each([
    ['listing_deleted', 'This listing was deleted.'],
    ['listing_removed', 'A moderator removed this listing.'],
    ['account_deleted', 'This member deleted their account.'],
    ['blocked', 'One of you blocked the other.'],
  ])('explains %s in place of the input', async (readOnlyReason, expectedText) => {
    await renderChat({ conversation: buildConversation({ readOnlyReason }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it('has no input for a member who awaits verification', async () => {
    await renderChat({ profile: buildProfile({ verification: 'pending' }) });

    expect(screen.getByText('This chat is read-only')).toBeOnTheScreen();
  });

  it('still shows the draft that was being typed', async () => {
    const { user, socket } = await renderChat();
    await user.paste(screen.getByLabelText('Message'), 'About the rate');
    const conversation = buildConversation({ readOnlyReason: 'listing_deleted' });

    await receiveEvent(socket, 'status:change', { conversation });

    expect(screen.getByText('Your unsent draft: About the rate')).toBeOnTheScreen();
  });

  it('attributes the messages of a deleted account to "Former member"', async () => {
    const { socket } = await renderChat({ messages: [buildNumberedMessage(1)] });
    const otherMember = buildMember({ pseudonym: 'Former member', isDeleted: true });
    const conversation = buildConversation({ otherMember, readOnlyReason: 'account_deleted' });

    await receiveEvent(socket, 'status:change', { conversation });

    expect(screen.getByLabelText(/^Former member: Message 1/)).toBeOnTheScreen();
  });
});

describe('the header and moderation', () => {
  it('opens the listing', async () => {
    const { user } = await renderChat();

    await pressAndSettle(user, /2,400-head finisher/);

    expect(getRequests('get', '/facilities/facility-1')).toHaveLength(1);
  });

  it('flags a message after a long press', async () => {
    mockApi.onPost('/flags').reply(201, {});
    const { user } = await renderChat({ messages: [buildNumberedMessage(1)] });

    await user.longPress(screen.getByLabelText(/^Prairie Ridge: Message 1/));
    await user.press(screen.getByRole('radio', { name: 'Abusive' }));
    await pressAndSettle(user, 'Send to moderators');

    expect(getRequests('post', '/flags')[0].body).toMatchObject({
      targetType: 'message',
      targetId: 'message-1',
    });
  });

  it('blocks the other member from the menu', async () => {
    mockApi.onPut(`/blocks/${OTHER_USER_ID}`).reply(204);
    const { user } = await renderChat();

    await pressAndSettle(user, 'Chat options');
    await pressAndSettle(user, 'Block Prairie Ridge');
    await pressAndSettle(user, 'Block');

    expect(getRequests('put', `/blocks/${OTHER_USER_ID}`)).toHaveLength(1);
  });
});
