const SELECT_MESSAGES = `
  SELECT messages.*, users.pseudonym AS sender_pseudonym
  FROM messages JOIN users ON users.id = sender_id`;

export function insertMessage(database, message) {
  database.run(
    `INSERT INTO messages
       (id, conversation_id, sequence, sender_id, client_id, kind, text, deal_status, sent_at)
     VALUES
       (@id, @conversationId, @sequence, @senderId, @clientId, @kind, @text, @dealStatus, @sentAt)`,
    message,
  );
}

export function findMessage(database, id) {
  return database.get(`${SELECT_MESSAGES} WHERE messages.id = @id`, { id });
}

export function findMessageByClientId(database, senderId, clientId) {
  return database.get(`${SELECT_MESSAGES} WHERE sender_id = @senderId AND client_id = @clientId`, {
    senderId,
    clientId,
  });
}

export function findMessageBySequence(database, conversationId, sequence) {
  return database.get(
    `${SELECT_MESSAGES} WHERE conversation_id = @conversationId AND sequence = @sequence`,
    { conversationId, sequence },
  );
}

export function listMessagePage(database, page) {
  return database.all(
    `${SELECT_MESSAGES}
     WHERE conversation_id = @conversationId AND sequence < @beforeSequence
     ORDER BY sequence DESC LIMIT @limit`,
    page,
  );
}

export function markMessageRemoved(database, id) {
  database.run('UPDATE messages SET is_removed = 1 WHERE id = @id', { id });
}
