import range from 'lodash/range';
import {
  addMessage,
  addNewestPage,
  addOlderPage,
  hasGap,
  resetToNewestPage,
} from '../../src/utils/messageHistory';
import { buildMessage, buildPage } from '../support/fixtures';

const buildMessageAt = (sequence) => buildMessage({ id: `message-${sequence}`, sequence });
const buildMessages = (first, last) => range(first, last + 1).map(buildMessageAt);
const buildHistory = (first, last) => ({
  messages: buildMessages(first, last),
  olderCursor: `before-${first}`,
});
const buildMessagePage = (first, last) =>
  buildPage(buildMessages(first, last).reverse(), `before-${first}`);
const getSequences = ({ messages }) => messages.map(({ sequence }) => sequence);

describe('addMessage', () => {
  it('stores a message that arrives twice once', () => {
    const history = addMessage(buildHistory(1, 2), buildMessageAt(2));

    expect(getSequences(history)).toEqual([1, 2]);
  });

  it('leaves a detectable gap when a sequence is skipped', () => {
    expect(hasGap(addMessage(buildHistory(1, 2), buildMessageAt(4)))).toBe(true);
  });
});

describe('addOlderPage', () => {
  it('prepends the page and takes its cursor', () => {
    const history = addOlderPage(buildHistory(5, 6), buildMessagePage(3, 4));

    expect(getSequences(history)).toEqual([3, 4, 5, 6]);
    expect(history.olderCursor).toBe('before-3');
  });
});

describe('addNewestPage', () => {
  it('keeps the older messages and their cursor when the page adjoins them', () => {
    const history = addNewestPage(buildHistory(3, 4), buildMessagePage(5, 6));

    expect(getSequences(history)).toEqual([3, 4, 5, 6]);
    expect(history.olderCursor).toBe('before-3');
  });

  it('drops the older messages when some are missing between them and the page', () => {
    const history = addNewestPage(buildHistory(3, 4), buildMessagePage(6, 7));

    expect(getSequences(history)).toEqual([6, 7]);
    expect(history.olderCursor).toBe('before-6');
  });

  it('takes the cursor of the page when the history has none for its older messages', () => {
    const liveOnlyHistory = { messages: buildMessages(3, 6), olderCursor: null };

    expect(addNewestPage(liveOnlyHistory, buildMessagePage(5, 6)).olderCursor).toBe('before-5');
  });

  it('replaces a cached message with its current version', () => {
    const removedMessage = { ...buildMessageAt(2), isRemoved: true };

    const history = addNewestPage(buildHistory(1, 2), buildPage([removedMessage], 'before-2'));

    expect(history.messages[1].isRemoved).toBe(true);
  });
});

describe('resetToNewestPage', () => {
  it('keeps a message that arrived while the page was in flight', () => {
    const history = resetToNewestPage(buildHistory(1, 5), buildMessagePage(3, 4));

    expect(getSequences(history)).toEqual([3, 4, 5]);
  });
});
