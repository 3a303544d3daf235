export function insertParticipant(database, participant) {
  database.run(
    `INSERT INTO participants (conversation_id, user_id, last_message_at)
     VALUES (@conversationId, @userId, @lastMessageAt)`,
    participant,
  );
}

/** Both participants, each with the account fields that a thread shows. */
export function listParticipants(database, conversationId) {
  return database.all(
    `SELECT id, pseudonym, real_name, company, phone, verification, closed_deal_count, created_at,
            identity_shared, last_read_sequence, unread_count, last_message_at
     FROM participants JOIN users ON users.id = user_id
     WHERE conversation_id = @conversationId`,
    { conversationId },
  );
}

/** Returns false when the identity was already shared. */
export function markIdentityShared(database, conversationId, userId) {
  const changedRowCount = database.run(
    `UPDATE participants SET identity_shared = 1
     WHERE conversation_id = @conversationId AND user_id = @userId AND NOT identity_shared`,
    { conversationId, userId },
  );
  return changedRowCount > 0;
}

/** Moves the thread to the top of both lists, and counts the message as unread for its recipient. */
export function recordMessageArrival(database, { conversationId, senderId, sentAt }) {
  database.run(
    `UPDATE participants SET
       last_message_at = @sentAt,
       unread_count = unread_count + (user_id != @senderId),
       unread_since = iif(user_id = @senderId, unread_since, coalesce(unread_since, @sentAt))
     WHERE conversation_id = @conversationId`,
    { conversationId, senderId, sentAt },
  );
}

/** Returns false when the user had already read that far. */
export function advanceReadSequence(database, read) {
  const changedRowCount = database.run(
    `UPDATE participants SET
       last_read_sequence = @sequence,
       is_unread_emailed = 0,
       (unread_count, unread_since) = (
         SELECT count(*), min(sent_at) FROM messages
         WHERE conversation_id = @conversationId AND sequence > @sequence AND sender_id != @userId
       )
     WHERE conversation_id = @conversationId AND user_id = @userId
       AND last_read_sequence < @sequence`,
    read,
  );
  return changedRowCount > 0;
}

export function countUnreadMessages(database, userId) {
  return database.get(
    `SELECT total(unread_count) AS message_count FROM participants
     WHERE user_id = @userId AND unread_count > 0`,
    { userId },
  ).messageCount;
}
