export function findConversation(database, id) {
  return database.get('SELECT * FROM conversations WHERE id = @id', { id });
}

export function findActiveConversation(database, { listingType, listingId }, initiatorId) {
  return database.get(
    `SELECT * FROM conversations
     WHERE listing_id = @listingId AND initiator_id = @initiatorId AND is_active
       AND listing_type = @listingType`,
    { listingType, listingId, initiatorId },
  );
}

export function insertConversation(database, conversation) {
  database.run(
    `INSERT INTO conversations
       (id, listing_type, listing_id, author_id, initiator_id, facility_id, wanted_post_id)
     VALUES
       (@id, @listingType, @listingId, @authorId, @initiatorId, @facilityId, @wantedPostId)`,
    conversation,
  );
}

export function updateConversation(database, conversation) {
  database.run(
    `UPDATE conversations SET
       facility_id = @facilityId, wanted_post_id = @wantedPostId, deal_status = @dealStatus,
       has_reservation = @hasReservation, contracted_head_count = @contractedHeadCount,
       read_only_reason = @readOnlyReason, final_listing_summary = @finalListingSummary
     WHERE id = @id`,
    conversation,
  );
}

export function allocateSequence(database, id) {
  return database.get(
    `UPDATE conversations SET last_sequence = last_sequence + 1 WHERE id = @id
     RETURNING last_sequence`,
    { id },
  ).lastSequence;
}

/** One page of a user's threads, latest message first. */
export function listConversationPage(database, page) {
  return database.all(
    `SELECT conversations.*, last_message_at
     FROM participants JOIN conversations ON conversations.id = conversation_id
     WHERE user_id = @userId
       AND (last_message_at, conversation_id) < (@beforeLastMessageAt, @beforeId)
       AND (@wantedPostId IS NULL OR wanted_post_id = @wantedPostId)
     ORDER BY last_message_at DESC, conversation_id DESC LIMIT @limit`,
    page,
  );
}

export function listUserConversations(database, userId) {
  return database.all(
    `SELECT conversations.*
     FROM participants JOIN conversations ON conversations.id = conversation_id
     WHERE user_id = @userId`,
    { userId },
  );
}

export function listListingConversations(database, listingId) {
  return database.all('SELECT * FROM conversations WHERE listing_id = @listingId', { listingId });
}

/** The statuses that the listing's threads impose on it. */
export function listHeldDealStatuses(database, listingId) {
  return database
    .all(
      `SELECT DISTINCT deal_status FROM conversations
       WHERE listing_id = @listingId
         AND (deal_status = 'under_contract' OR (deal_status = 'reserved' AND has_reservation))`,
      { listingId },
    )
    .map(({ dealStatus }) => dealStatus);
}

/** True for a thread on the listing, and for one in which it was attached as a barn. */
export function isListingParticipant(database, listingId, userId) {
  const row = database.get(
    `SELECT 1 FROM conversations
     WHERE (listing_id = @listingId OR facility_id = @listingId)
       AND @userId IN (author_id, initiator_id)`,
    { listingId, userId },
  );
  return row !== undefined;
}
