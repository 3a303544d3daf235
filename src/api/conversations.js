import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ConversationPage']>} */
export function listConversations({ cursor, wantedPostId }) {
  return apiClient.get('/conversations', { params: { cursor, wantedPostId } });
}

/** @returns {Promise<Schemas['Conversation']>} */
export function getConversation(conversationId) {
  return apiClient.get(`/conversations/${conversationId}`);
}

/**
 * Safe to repeat: the server returns the caller's active thread on the listing if there is one.
 *
 * @param {Schemas['NewConversation']} request
 * @returns {Promise<Schemas['Conversation']>}
 */
export function startConversation(request) {
  return apiClient.post('/conversations', request);
}

/** @returns {Promise<Schemas['MessagePage']>} Newest first. */
export function listMessages(conversationId, cursor) {
  return apiClient.get(`/conversations/${conversationId}/messages`, { params: { cursor } });
}

/** @returns {Promise<Schemas['Conversation']>} */
export function shareIdentity(conversationId) {
  return apiClient.post(`/conversations/${conversationId}/identity`);
}

/**
 * @param {Schemas['DealStatusChange']} change
 * @returns {Promise<Schemas['Conversation']>}
 */
export function setDealStatus(conversationId, change) {
  return apiClient.put(`/conversations/${conversationId}/deal-status`, change);
}

/** @returns {Promise<Schemas['UnreadCounts']>} */
export function getUnreadCounts() {
  return apiClient.get('/unread-counts');
}
