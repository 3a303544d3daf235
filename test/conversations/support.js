import { act, screen } from '@testing-library/react-native';
import { FakeSocket } from '../fakes/FakeSocket';
import { buildMember, buildMessage, buildPage, USER_ID } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';

export const CONVERSATION_ID = 'conversation-1';
export const OTHER_USER_ID = 'user-other';
export const THREAD_URL = `/conversations/${CONVERSATION_ID}`;
export const MESSAGES_URL = `${THREAD_URL}/messages`;

const SETTLE_DELAY_MS = 50;

/** An open thread that the user started on another member's barn. */
export function buildConversation(overrides) {
  return {
    id: CONVERSATION_ID,
    listingType: 'facility',
    listingId: 'facility-1',
    listing: {
      areaName: 'Story County, IA',
      isDeleted: false,
      headCount: 2400,
      barnType: 'finisher',
    },
    participantIds: [USER_ID, OTHER_USER_ID],
    initiatorId: USER_ID,
    isAuthor: false,
    identityShared: { [USER_ID]: true, [OTHER_USER_ID]: false },
    otherMember: buildMember(),
    otherIdentity: null,
    dealStatus: 'open',
    hasReservation: false,
    allowedDealStatuses: ['reserved', 'cancelled'],
    readOnlyReason: null,
    lastMessage: null,
    lastMessageAt: Date.now(),
    unread: { [USER_ID]: 0, [OTHER_USER_ID]: 0 },
    lastReadSequence: { [USER_ID]: 0, [OTHER_USER_ID]: 0 },
    ...overrides,
  };
}

/** The other member's message "Message 3", for a `sequence` of 3. */
export function buildNumberedMessage(sequence, overrides) {
  return buildMessage({
    id: `message-${sequence}`,
    sequence,
    text: `Message ${sequence}`,
    ...overrides,
  });
}

/** Runs `action`, then the storage writes, requests and renders that follow from it. */
export async function runAndSettle(action) {
  await act(async () => {
    await action?.();
  });
  await advanceTime(SETTLE_DELAY_MS);
  await advanceTime(SETTLE_DELAY_MS);
}

/** `messages` are oldest first. */
export function mockThread(conversation, messages = []) {
  mockApi.onGet('/conversations').reply(200, buildPage([conversation]));
  mockApi.onGet(THREAD_URL).reply(200, conversation);
  mockApi.onGet(MESSAGES_URL).reply(200, buildPage([...messages].reverse()));
}

/** Renders `url` over a server that has one thread. The socket stays down unless `isConnected`. */
export async function renderChat({
  url = THREAD_URL,
  conversation = buildConversation(),
  messages,
  isConnected = true,
  ...appOptions
} = {}) {
  mockThread(conversation, messages);
  const app = await renderApp(url, appOptions);
  const socket = FakeSocket.current;
  await runAndSettle(() => isConnected && socket.acceptHandshake());
  return { ...app, socket };
}

export function receiveEvent(socket, eventName, payload) {
  return runAndSettle(() => socket.emit(eventName, payload));
}

export function receiveMessage(socket, message, conversationFields) {
  const conversation = buildConversation({
    id: message.conversationId,
    lastMessage: message,
    ...conversationFields,
  });
  return receiveEvent(socket, 'message:new', { message, conversation });
}

export function getSentPayloads(socket, eventName = 'message:send') {
  return socket.sentEvents.filter(({ name }) => name === eventName).map(({ payload }) => payload);
}

export async function pressAndSettle(user, name) {
  await pressButton(user, name);
  await runAndSettle();
}

export async function sendText(user, text) {
  await user.paste(screen.getByLabelText('Message'), text);
  await pressAndSettle(user, 'Send');
}
