import clamp from 'lodash/clamp';
import { getServices } from '../services/serviceRegistry';
import {
  removeOutboxEntry,
  restoreOutbox,
  selectOutboxEntries,
  setOutboxEntryError,
  useOutboxStore,
} from '../store/outboxStore';
import { ApiError } from './ApiError';
import { storeMessage } from './conversationCache';
import { invalidateResources } from './queryClient';
import { emitEvent, reconnectSocket } from './socket';

export const MIN_RETRY_DELAY_MS = 3000;
// `retryAt` is on the server's clock, so a phone with a wrong clock needs an upper bound.
const MAX_RETRY_DELAY_MS = 60_000;

const RECONNECT_ERROR_CODES = ['timeout', 'unauthenticated'];
const TRANSIENT_ERROR_CODES = [
  ...RECONNECT_ERROR_CODES,
  'rate_limited',
  'internal_error',
  'storage_unavailable',
];

/** Settles one entry as sent or failed. Rejects when the same entry has to be sent again. */
async function sendEntry(socket, userId, { conversationId, clientId, text }) {
  try {
    const { message } = await emitEvent(socket, 'message:send', { conversationId, clientId, text });
    storeMessage(message);
  } catch (error) {
    if (TRANSIENT_ERROR_CODES.includes(error.code)) throw error;
    // A refusal means that the thread or the account changed without an event reaching this phone.
    invalidateResources('conversations', 'profile');
    await setOutboxEntryError(userId, clientId, { code: error.code });
    return;
  }
  await removeOutboxEntry(userId, clientId);
}

/**
 * Sends the user's outbox over `socket`. One message is in flight at a time, which keeps the order.
 *
 * @returns {() => void} Stops the sender.
 */
export function startOutboxSender(socket, userId) {
  const { crashReporter } = getServices();
  let isStopped = false;
  let isSending = false;
  let retryTimeoutId = null;

  const findNextEntry = () =>
    selectOutboxEntries(useOutboxStore.getState(), userId).find((entry) => !entry.error);

  function scheduleRetry(error) {
    if (!(error instanceof ApiError)) crashReporter.captureException(error);
    const delayMs = (error.retryAt ?? 0) - Date.now();
    retryTimeoutId = setTimeout(
      resumeSending,
      clamp(delayMs, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS),
    );
    if (socket.connected && RECONNECT_ERROR_CODES.includes(error.code)) reconnectSocket(socket);
  }

  async function sendEntries() {
    if (isSending || retryTimeoutId !== null) return;
    isSending = true;
    try {
      while (!isStopped && socket.connected && findNextEntry()) {
        await sendEntry(socket, userId, findNextEntry());
      }
    } catch (error) {
      if (!isStopped) scheduleRetry(error);
    } finally {
      isSending = false;
    }
  }

  function resumeSending() {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = null;
    sendEntries();
  }

  socket.on('connect', resumeSending);
  const unsubscribe = useOutboxStore.subscribe(sendEntries);
  restoreOutbox(userId).catch(crashReporter.captureException);

  return () => {
    isStopped = true;
    clearTimeout(retryTimeoutId);
    unsubscribe();
  };
}
