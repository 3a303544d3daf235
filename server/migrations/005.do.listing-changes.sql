-- The log from which the search worker keeps its copy of the listings current. It holds one row for
-- each listing row id: a new change replaces the previous one under a higher sequence number.

CREATE TABLE listing_changes (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  listing_type TEXT NOT NULL,
  listing_row_id INTEGER NOT NULL,
  UNIQUE (listing_type, listing_row_id)
);

-- An insert into this view logs a change. INSERT OR REPLACE would not do, because the conflict
-- clause of the statement that fires a trigger overrides the clauses inside the trigger.
CREATE VIEW changed_listings AS SELECT listing_type, listing_row_id FROM listing_changes;

CREATE TRIGGER log_listing_change INSTEAD OF INSERT ON changed_listings BEGIN
  DELETE FROM listing_changes
    WHERE listing_type = NEW.listing_type AND listing_row_id = NEW.listing_row_id;
  INSERT INTO listing_changes (listing_type, listing_row_id)
    VALUES (NEW.listing_type, NEW.listing_row_id);
END;

CREATE TRIGGER log_facility_insert AFTER INSERT ON facilities BEGIN
  INSERT INTO changed_listings VALUES ('facility', NEW.row_id);
END;
CREATE TRIGGER log_facility_update AFTER UPDATE ON facilities BEGIN
  INSERT INTO changed_listings VALUES ('facility', NEW.row_id);
END;
CREATE TRIGGER log_facility_delete AFTER DELETE ON facilities BEGIN
  INSERT INTO changed_listings VALUES ('facility', OLD.row_id);
END;

CREATE TRIGGER log_wanted_post_insert AFTER INSERT ON wanted_posts BEGIN
  INSERT INTO changed_listings VALUES ('wanted', NEW.row_id);
END;
CREATE TRIGGER log_wanted_post_update AFTER UPDATE ON wanted_posts BEGIN
  INSERT INTO changed_listings VALUES ('wanted', NEW.row_id);
END;
CREATE TRIGGER log_wanted_post_delete AFTER DELETE ON wanted_posts BEGIN
  INSERT INTO changed_listings VALUES ('wanted', OLD.row_id);
END;

-- Only a verified account's listings are on the market.
CREATE TRIGGER log_verification_change AFTER UPDATE OF verification ON users
WHEN NEW.verification <> OLD.verification BEGIN
  INSERT INTO changed_listings SELECT 'facility', row_id FROM facilities WHERE author_id = NEW.id;
  INSERT INTO changed_listings SELECT 'wanted', row_id FROM wanted_posts WHERE author_id = NEW.id;
END;

INSERT INTO changed_listings SELECT 'facility', row_id FROM facilities;
INSERT INTO changed_listings SELECT 'wanted', row_id FROM wanted_posts;
