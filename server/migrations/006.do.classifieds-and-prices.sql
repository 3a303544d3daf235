-- A photo is deleted once no classified references it and `expires_at` has passed.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  uploader_id TEXT NOT NULL REFERENCES users,
  reference_count INTEGER NOT NULL DEFAULT 0,
  expires_at INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX photos_by_uploader ON photos (uploader_id);
CREATE INDEX photos_unreferenced ON photos (expires_at) WHERE reference_count = 0;

CREATE TABLE classifieds (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  author_id TEXT NOT NULL REFERENCES users,
  lat_public REAL NOT NULL,
  lng_public REAL NOT NULL,
  area_name TEXT NOT NULL,
  zip TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'sold')),
  is_removed BOOLEAN NOT NULL DEFAULT 0,
  category TEXT NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  price_cents INTEGER,
  photo_ids JSON_TEXT NOT NULL DEFAULT '[]',
  -- The cells of src/classifieds/grid.js that hold the public point, separated by spaces.
  grid_cells TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
CREATE INDEX classifieds_by_author ON classifieds (author_id);

-- Text, category and area share one inverted index. It yields the rows that meet all three in
-- row_id order, so a page of the feed stops early whether its filters are rare or common.
CREATE VIRTUAL TABLE classified_index USING fts5 (
  title, body, category, grid_cells,
  content = 'classifieds', content_rowid = 'row_id', columnsize = 0,
  tokenize = 'porter unicode61 remove_diacritics 2', prefix = '2 3 4 5 6 7 8'
);
-- Without this option, deleted words stay in the index until its segments merge.
INSERT INTO classified_index (classified_index, rank) VALUES ('secure-delete', 1);

CREATE TRIGGER classified_inserted AFTER INSERT ON classifieds BEGIN
  INSERT INTO classified_index (rowid, title, body, category, grid_cells)
  VALUES (new.row_id, new.title, new.body, new.category, new.grid_cells);
  UPDATE photos SET reference_count = reference_count + 1, expires_at = 0
  WHERE id IN (SELECT value FROM json_each(new.photo_ids));
END;

CREATE TRIGGER classified_updated AFTER UPDATE ON classifieds BEGIN
  INSERT INTO classified_index (classified_index, rowid, title, body, category, grid_cells)
  VALUES ('delete', old.row_id, old.title, old.body, old.category, old.grid_cells);
  INSERT INTO classified_index (rowid, title, body, category, grid_cells)
  VALUES (new.row_id, new.title, new.body, new.category, new.grid_cells);
  UPDATE photos SET reference_count = reference_count - 1
  WHERE id IN (SELECT value FROM json_each(old.photo_ids));
  UPDATE photos SET reference_count = reference_count + 1, expires_at = 0
  WHERE id IN (SELECT value FROM json_each(new.photo_ids));
END;

CREATE TRIGGER classified_deleted AFTER DELETE ON classifieds BEGIN
  INSERT INTO classified_index (classified_index, rowid, title, body, category, grid_cells)
  VALUES ('delete', old.row_id, old.title, old.body, old.category, old.grid_cells);
  UPDATE photos SET reference_count = reference_count - 1
  WHERE id IN (SELECT value FROM json_each(old.photo_ids));
END;

-- Both hashes are keyed with a secret that is not in the database.
CREATE TABLE price_reports (
  id TEXT PRIMARY KEY,
  reporter_hash TEXT NOT NULL,
  -- Recognizes a repeat of the request that carried an Idempotency-Key.
  request_hash TEXT,
  state TEXT NOT NULL,
  category TEXT NOT NULL,
  amount_cents INTEGER NOT NULL,
  unit TEXT NOT NULL,
  observed_on TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
CREATE INDEX price_reports_by_reporter ON price_reports (reporter_hash, state, category, created_at);
CREATE INDEX price_reports_by_date
  ON price_reports (state, category, observed_on, amount_cents, unit);
