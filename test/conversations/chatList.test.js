import { screen } from '@testing-library/react-native';
import { buildMember, buildPage, USER_ID } from '../support/fixtures';
import { disconnectServer, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import {
  buildConversation,
  buildNumberedMessage,
  pressAndSettle,
  receiveMessage,
  renderChat,
  runAndSettle,
} from './support';

const renderChatList = (options) => renderChat({ url: '/chats', ...options });

describe('Chats', () => {
  it('says "No chats" when there are none', async () => {
    mockApi.onGet('/conversations').reply(200, buildPage());

    await renderApp('/chats');

    expect(await screen.findByText('No chats')).toBeOnTheScreen();
  });

  it("shows a thread's unread count, listing, deal status and last message", async () => {
    const conversation = buildConversation({
      dealStatus: 'reserved',
      lastMessage: buildNumberedMessage(2),
      unread: { [USER_ID]: 2 },
    });

    await renderChatList({ conversation });

    const name = /^Prairie Ridge, 2 unread, 2,400-head finisher · Story Co., Reserved, Message 2/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const olderConversation = buildConversation({
      id: 'conversation-2',
      otherMember: buildMember({ pseudonym: 'North Forty' }),
    });
    mockApi
      .onGet('/conversations')
      .reply(({ params }) => [
        200,
        params.cursor ? buildPage([olderConversation]) : buildPage([buildConversation()], 'next'),
      ]);

    await renderApp('/chats');

    expect(await screen.findByText('North Forty')).toBeOnTheScreen();
  });

  it('adds a new thread when its first message arrives', async () => {
    const { socket } = await renderChatList();

    await receiveMessage(socket, buildNumberedMessage(1, { conversationId: 'conversation-2' }), {
      otherMember: buildMember({ pseudonym: 'North Forty' }),
    });

    expect(screen.getByRole('button', { name: /^North Forty.*Message 1/ })).toBeOnTheScreen();
  });

  it('updates the tab badge when a message arrives', async () => {
    const { socket } = await renderChatList();
    mockApi.onGet('/unread-counts').reply(200, { messageCount: 1, alertCount: 0 });

    await receiveMessage(socket, buildNumberedMessage(1));

    expect(screen.getByRole('tab', { name: 'Chats, 1 unread' })).toBeOnTheScreen();
  });

  it('opens a thread offline with the last message that the list has', async () => {
    const conversation = buildConversation({ lastMessage: buildNumberedMessage(7) });
    const { user } = await renderChatList({ conversation, isConnected: false });
    await runAndSettle(disconnectServer);

    await pressAndSettle(user, /^Prairie Ridge/);

    expect(screen.getByLabelText(/^Prairie Ridge: Message 7/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Load earlier messages' })).toBeOnTheScreen();
  });
});
