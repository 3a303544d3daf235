import { getOwnConversation } from '../conversations/access.js';
import { findMessage } from '../conversations/message-queries.js';
import { removeMessage } from '../conversations/messages.js';
import { createId } from '../crypto.js';
import { ApiError, createNotFoundError } from '../errors.js';
import { getViewableListing } from '../listings/access.js';
import { removeListing } from '../listings/service.js';
import { findFlag, findOrInsertFlag, resolveTargetFlags } from './flag-queries.js';

/** Throws 404 unless the user can see the target. */
function getTargetAuthorId(database, user, { targetType, targetId }) {
  if (targetType !== 'message') {
    return getViewableListing(database, user, targetType, targetId).authorId;
  }
  const message = findMessage(database, targetId);
  if (!message) throw createNotFoundError('message', targetId);
  getOwnConversation(database, user, message.conversationId);
  return message.senderId;
}

export function createFlag({ database, clock }, user, { targetType, targetId, reason }) {
  if (getTargetAuthorId(database, user, { targetType, targetId }) === user.id) {
    throw new ApiError('own_listing', `${targetType} (${targetId}) belongs to the caller`);
  }
  return findOrInsertFlag(database, {
    id: createId(),
    targetType,
    targetId,
    reporterId: user.id,
    reason: reason.trim(),
    createdAt: clock.now(),
  });
}

/** Resolves every open flag on the same target. A flag that is already resolved stays so. */
export function resolveFlag(context, id, resolution) {
  const { database } = context;
  database.transaction(() => {
    const flag = findFlag(database, id);
    if (!flag) throw createNotFoundError('flag', id);
    if (flag.resolution) return;

    resolveTargetFlags(database, flag.targetId, resolution);
    if (resolution !== 'removed') return;
    if (flag.targetType === 'message') removeMessage(context, flag.targetId);
    else removeListing(context, flag.targetType, flag.targetId);
  });
}
