CREATE TABLE conversations (
  id TEXT PRIMARY KEY,
  listing_type TEXT NOT NULL,
  listing_id TEXT NOT NULL,
  -- Set when the listing is deleted or removed.
  final_listing_summary JSON_TEXT,
  author_id TEXT NOT NULL REFERENCES users,
  initiator_id TEXT NOT NULL REFERENCES users,
  -- The barn and the post that the deal concerns: the listing itself, or the initiator's own.
  facility_id TEXT REFERENCES facilities (id) ON DELETE SET NULL,
  wanted_post_id TEXT REFERENCES wanted_posts (id) ON DELETE SET NULL,
  deal_status TEXT NOT NULL DEFAULT 'open',
  has_reservation BOOLEAN NOT NULL DEFAULT 0,
  contracted_head_count INTEGER,
  read_only_reason TEXT,
  last_sequence INTEGER NOT NULL DEFAULT 0,
  is_active BOOLEAN GENERATED ALWAYS AS (
    deal_status NOT IN ('closed', 'cancelled') AND read_only_reason IS NULL
  ) STORED
);
CREATE INDEX conversations_by_listing ON conversations (listing_id, deal_status);
CREATE INDEX conversations_by_facility ON conversations (facility_id);
CREATE INDEX conversations_by_wanted_post ON conversations (wanted_post_id);
CREATE UNIQUE INDEX one_active_conversation ON conversations (listing_id, initiator_id)
  WHERE is_active;
CREATE UNIQUE INDEX one_contract_per_facility ON conversations (listing_id)
  WHERE listing_type = 'facility' AND deal_status = 'under_contract';

CREATE TABLE participants (
  conversation_id TEXT NOT NULL REFERENCES conversations,
  user_id TEXT NOT NULL REFERENCES users,
  identity_shared BOOLEAN NOT NULL DEFAULT 0,
  last_read_sequence INTEGER NOT NULL DEFAULT 0,
  unread_count INTEGER NOT NULL DEFAULT 0,
  -- The same for both participants; kept here so that one index orders a user's threads.
  last_message_at INTEGER NOT NULL,
  unread_since INTEGER,
  is_unread_emailed BOOLEAN NOT NULL DEFAULT 0,
  PRIMARY KEY (conversation_id, user_id)
) WITHOUT ROWID;
CREATE INDEX participants_by_user ON participants (user_id, last_message_at, conversation_id);
CREATE INDEX participants_with_unread ON participants (user_id, unread_count)
  WHERE unread_count > 0;
CREATE INDEX participants_to_email ON participants (unread_since)
  WHERE unread_since IS NOT NULL AND NOT is_unread_emailed;

CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  conversation_id TEXT NOT NULL REFERENCES conversations,
  sequence INTEGER NOT NULL,
  sender_id TEXT NOT NULL REFERENCES users,
  client_id TEXT,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  deal_status TEXT,
  is_removed BOOLEAN NOT NULL DEFAULT 0,
  sent_at INTEGER NOT NULL,
  UNIQUE (conversation_id, sequence),
  UNIQUE (sender_id, client_id)
);

CREATE TABLE blocks (
  row_id INTEGER PRIMARY KEY,
  blocker_id TEXT NOT NULL REFERENCES users,
  blocked_id TEXT NOT NULL REFERENCES users,
  UNIQUE (blocker_id, blocked_id)
);
