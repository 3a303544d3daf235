import { blockPairConversations, unblockPairConversations } from '../conversations/closing.js';
import { getOtherMember } from '../profiles/members.js';
import { deleteBlock, insertBlock, isPairBlocked } from './queries.js';

export function blockMember(context, user, blockedId) {
  const { database } = context;
  database.transaction(() => {
    getOtherMember(database, user, blockedId);
    insertBlock(database, user.id, blockedId);
    blockPairConversations(context, user.id, blockedId);
  });
}

export function unblockMember(context, user, blockedId) {
  const { database } = context;
  database.transaction(() => {
    deleteBlock(database, user.id, blockedId);
    if (!isPairBlocked(database, user.id, blockedId)) {
      unblockPairConversations(context, user.id, blockedId);
    }
  });
}
