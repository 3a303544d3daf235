-- `status` is the strongest of `manual_status` and the listing's deals; `area_name` and `state`
-- describe the public point.

CREATE TABLE facilities (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  author_id TEXT NOT NULL REFERENCES users,
  label TEXT NOT NULL,
  zip TEXT NOT NULL,
  street_private TEXT,
  lat_exact REAL NOT NULL,
  lng_exact REAL NOT NULL,
  lat_public REAL NOT NULL,
  lng_public REAL NOT NULL,
  area_name TEXT NOT NULL,
  state TEXT NOT NULL,
  capacity_head INTEGER NOT NULL,
  barn_type TEXT NOT NULL,
  ventilation TEXT,
  feeding TEXT,
  biosecurity JSON_TEXT NOT NULL DEFAULT '[]',
  available_from TEXT NOT NULL,
  available_until TEXT,
  notes TEXT,
  asking_rate_cents INTEGER,
  rate_includes JSON_TEXT NOT NULL DEFAULT '[]',
  manual_status TEXT NOT NULL DEFAULT 'available',
  status TEXT NOT NULL DEFAULT 'available',
  hidden BOOLEAN NOT NULL DEFAULT 0,
  is_removed BOOLEAN NOT NULL DEFAULT 0,
  needs_next_open_date BOOLEAN NOT NULL DEFAULT 0,
  confirmed_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
);
CREATE INDEX facilities_by_author ON facilities (author_id);

CREATE TABLE wanted_posts (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  author_id TEXT NOT NULL REFERENCES users,
  head_count INTEGER NOT NULL,
  entry_weight_lb INTEGER NOT NULL,
  target_weight_lb INTEGER NOT NULL,
  start_date TEXT NOT NULL,
  duration_weeks INTEGER NOT NULL,
  end_date TEXT NOT NULL
    GENERATED ALWAYS AS (date(start_date, (7 * duration_weeks - 1) || ' days')) STORED,
  zip TEXT NOT NULL,
  lat_exact REAL NOT NULL,
  lng_exact REAL NOT NULL,
  lat_public REAL NOT NULL,
  lng_public REAL NOT NULL,
  area_name TEXT NOT NULL,
  radius_miles INTEGER NOT NULL,
  biosecurity JSON_TEXT NOT NULL DEFAULT '[]',
  barn_types JSON_TEXT NOT NULL DEFAULT '[]',
  notes TEXT,
  manual_status TEXT NOT NULL DEFAULT 'open',
  status TEXT NOT NULL DEFAULT 'open',
  hidden BOOLEAN NOT NULL DEFAULT 0,
  is_removed BOOLEAN NOT NULL DEFAULT 0,
  confirmed_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
);
CREATE INDEX wanted_posts_by_author ON wanted_posts (author_id);

-- The listings that other members can find.
CREATE VIEW market_facilities AS
  SELECT facilities.* FROM facilities JOIN users ON users.id = author_id
  WHERE status = 'available' AND NOT hidden AND NOT is_removed AND verification = 'verified';

CREATE VIEW market_wanted_posts AS
  SELECT wanted_posts.* FROM wanted_posts JOIN users ON users.id = author_id
  WHERE status = 'open' AND NOT hidden AND NOT is_removed AND verification = 'verified';
