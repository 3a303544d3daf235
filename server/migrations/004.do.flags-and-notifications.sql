CREATE TABLE flags (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  target_type TEXT NOT NULL,
  target_id TEXT NOT NULL,
  reporter_id TEXT NOT NULL REFERENCES users,
  reason TEXT NOT NULL,
  resolution TEXT,
  created_at INTEGER NOT NULL,
  UNIQUE (target_id, reporter_id)
);
CREATE INDEX flags_open ON flags (row_id) WHERE resolution IS NULL;

-- The address and the text are resolved when the mail is sent.
CREATE TABLE mail_queue (
  row_id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES users,
  template TEXT NOT NULL,
  topic TEXT,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  due_at INTEGER NOT NULL,
  UNIQUE (user_id, topic)
);
CREATE INDEX mail_queue_by_due_time ON mail_queue (due_at);

CREATE TABLE saved_searches (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users,
  zip TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  radius_miles INTEGER NOT NULL,
  head_count INTEGER NOT NULL,
  tolerance_percent INTEGER NOT NULL,
  start_date TEXT,
  end_date TEXT,
  biosecurity JSON_TEXT NOT NULL,
  barn_types JSON_TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
CREATE INDEX saved_searches_by_user ON saved_searches (user_id);

-- Listings that entered the market or changed, and have not been compared with searches yet.
CREATE TABLE alert_jobs (
  row_id INTEGER PRIMARY KEY AUTOINCREMENT,
  listing_type TEXT NOT NULL,
  listing_id TEXT NOT NULL UNIQUE
);

-- A facility paired with a saved search or a Wanted post. `listing_type` names the side that the
-- recipient is told about; the other side is the recipient's own.
CREATE TABLE alerts (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users,
  listing_type TEXT NOT NULL,
  facility_id TEXT NOT NULL REFERENCES facilities (id) ON DELETE CASCADE,
  wanted_post_id TEXT REFERENCES wanted_posts (id) ON DELETE CASCADE,
  saved_search_id TEXT REFERENCES saved_searches (id) ON DELETE CASCADE,
  is_read BOOLEAN NOT NULL DEFAULT 0,
  is_emailed BOOLEAN NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL
);
CREATE UNIQUE INDEX one_alert_per_pair
  ON alerts (facility_id, coalesce(wanted_post_id, saved_search_id), listing_type);
CREATE INDEX alerts_by_user ON alerts (user_id);
CREATE INDEX alerts_by_wanted_post ON alerts (wanted_post_id);
CREATE INDEX alerts_by_saved_search ON alerts (saved_search_id);
CREATE INDEX alerts_unread ON alerts (user_id) WHERE NOT is_read;
CREATE INDEX alerts_to_email ON alerts (user_id) WHERE NOT is_read AND NOT is_emailed;

ALTER TABLE users ADD COLUMN alerts_emailed_at INTEGER;

-- The alerts whose listing the recipient can still open.
CREATE VIEW visible_alerts AS
  SELECT alerts.* FROM alerts JOIN users ON users.id = user_id
  WHERE CASE listing_type
    WHEN 'facility' THEN 'producer' IN (SELECT value FROM json_each(roles))
      AND EXISTS (SELECT 1 FROM market_facilities WHERE id = facility_id)
    ELSE 'owner' IN (SELECT value FROM json_each(roles))
      AND EXISTS (SELECT 1 FROM market_wanted_posts WHERE id = wanted_post_id)
  END;
