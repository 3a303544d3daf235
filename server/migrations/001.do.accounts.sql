-- Columns declared BOOLEAN and JSON_TEXT are converted by src/database/database.js.
-- Instants are milliseconds since the Unix epoch; dates are YYYY-MM-DD text.

CREATE TABLE zip_codes (
  zip TEXT PRIMARY KEY,
  town TEXT NOT NULL,
  state TEXT NOT NULL,
  area_name TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL
) WITHOUT ROWID;
CREATE INDEX zip_codes_by_point ON zip_codes (lat, lng);

-- The profile columns are null before onboarding. A deleted account keeps only its id.
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT UNIQUE,
  pseudonym TEXT,
  pseudonym_key TEXT UNIQUE,
  real_name TEXT,
  company TEXT,
  phone TEXT,
  home_zip TEXT REFERENCES zip_codes,
  roles JSON_TEXT NOT NULL DEFAULT '[]',
  verification TEXT NOT NULL DEFAULT 'pending'
    CHECK (verification IN ('pending', 'verified', 'rejected')),
  rejection_reason TEXT,
  -- Set while suspended: the value that lifting the suspension restores.
  verification_before_suspension TEXT,
  is_moderator BOOLEAN NOT NULL DEFAULT 0,
  push_token TEXT,
  notification_settings JSON_TEXT NOT NULL DEFAULT '{}',
  closed_deal_count INTEGER NOT NULL DEFAULT 0,
  applied_at INTEGER,
  created_at INTEGER NOT NULL
);
CREATE INDEX users_pending ON users (applied_at, id)
  WHERE verification = 'pending' AND applied_at IS NOT NULL;
CREATE INDEX users_suspended ON users (applied_at, id)
  WHERE verification_before_suspension IS NOT NULL;
CREATE INDEX users_by_push_token ON users (push_token) WHERE push_token IS NOT NULL;

CREATE TABLE sign_in_codes (
  email_hash TEXT PRIMARY KEY,
  code_hash TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  expires_at INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  refresh_token_hash TEXT NOT NULL UNIQUE,
  expires_at INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE access_tokens (
  token_hash TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX access_tokens_by_session ON access_tokens (session_id);

CREATE TABLE idempotency_keys (
  user_id TEXT NOT NULL REFERENCES users,
  operation_id TEXT NOT NULL,
  key TEXT NOT NULL,
  resource_id TEXT NOT NULL,
  expires_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, operation_id, key)
) WITHOUT ROWID;

-- One draw per user and ZIP, so that reposting yields no second sample to average.
CREATE TABLE blurred_points (
  user_id TEXT NOT NULL REFERENCES users,
  zip TEXT NOT NULL REFERENCES zip_codes,
  lat_public REAL NOT NULL,
  lng_public REAL NOT NULL,
  area_name TEXT NOT NULL,
  state TEXT NOT NULL,
  PRIMARY KEY (user_id, zip)
) WITHOUT ROWID;
