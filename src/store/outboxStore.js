import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

/**
 * A message that the server has not acknowledged.
 *
 * @typedef {object} OutboxEntry
 * @property {string} clientId Stays the same on every attempt, so the server stores one message.
 * @property {string} conversationId
 * @property {string} text
 * @property {number} createdAt
 * @property {{ code: string }} [error] The server's refusal. The sender skips such an entry.
 */

const NO_ENTRIES = [];

/** Mirrors storage: an entry appears here, and so can be sent, only after it was written. */
export const useOutboxStore = create(() => ({ entriesByUserId: {} }));

const getOutboxKey = (userId) => `headroom.outbox.${userId}`;
const getDraftKeyPrefix = (userId) => `headroom.draft.${userId}.`;

let lastOperation = Promise.resolve();

// Storage operations run one at a time, because each read-modify-write depends on the previous one.
function runExclusive(operation) {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

function publishEntries(userId, entries) {
  useOutboxStore.setState(({ entriesByUserId }) => ({
    entriesByUserId: { ...entriesByUserId, [userId]: entries },
  }));
}

async function readEntries(userId) {
  return JSON.parse(await AsyncStorage.getItem(getOutboxKey(userId))) ?? NO_ENTRIES;
}

function updateEntries(userId, getNextEntries) {
  return runExclusive(async () => {
    const entries = getNextEntries(await readEntries(userId));
    await AsyncStorage.setItem(getOutboxKey(userId), JSON.stringify(entries));
    publishEntries(userId, entries);
  });
}

/** @returns {OutboxEntry[]} In sending order. */
export function selectOutboxEntries(state, userId) {
  return state.entriesByUserId[userId] ?? NO_ENTRIES;
}

export function getUnsentMessageCount(userId) {
  return selectOutboxEntries(useOutboxStore.getState(), userId).length;
}

export function restoreOutbox(userId) {
  return runExclusive(async () => publishEntries(userId, await readEntries(userId)));
}

export function enqueueMessage(userId, { conversationId, text }) {
  const entry = { clientId: randomUUID(), conversationId, text, createdAt: Date.now() };
  return updateEntries(userId, (entries) => [...entries, entry]);
}

export function removeOutboxEntry(userId, clientId) {
  return updateEntries(userId, (entries) => entries.filter((entry) => entry.clientId !== clientId));
}

/** An `error` marks the entry as failed, and `undefined` queues it again. */
export function setOutboxEntryError(userId, clientId, error) {
  return updateEntries(userId, (entries) =>
    entries.map((entry) => (entry.clientId === clientId ? { ...entry, error } : entry)),
  );
}

export function readDraft(userId, conversationId) {
  return runExclusive(() => AsyncStorage.getItem(getDraftKeyPrefix(userId) + conversationId));
}

export function writeDraft(userId, conversationId, text) {
  const key = getDraftKeyPrefix(userId) + conversationId;
  return runExclusive(() =>
    text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key),
  );
}

/** Erases the user's unsent messages and drafts. */
export function clearOutbox(userId) {
  return runExclusive(async () => {
    const keys = await AsyncStorage.getAllKeys();
    const draftKeys = keys.filter((key) => key.startsWith(getDraftKeyPrefix(userId)));
    await AsyncStorage.multiRemove([getOutboxKey(userId), ...draftKeys]);
    publishEntries(userId, NO_ENTRIES);
  });
}
