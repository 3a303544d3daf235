import memoize from 'lodash-es/memoize.js';
import snakeCase from 'lodash-es/snakeCase.js';
import { AUTHOR_COLUMNS } from '../profiles/queries.js';
import { LISTING_TYPES } from './listing-types.js';

const getTable = (listingType) => LISTING_TYPES[listingType].table;

/** The start of a query for listings with their authors. The listing's alias is `listing`. */
export const buildListingSelect = memoize(
  (listingType) => `
    SELECT listing.*, ${AUTHOR_COLUMNS}
    FROM ${getTable(listingType)} AS listing JOIN users ON users.id = listing.author_id`,
);

/** An insert-or-update by `id`, with one `@field` parameter for each of `fields`. */
export function buildListingUpsert(listingType, fields) {
  const columns = fields.map(snakeCase).join(', ');
  const parameters = fields.map((field) => `@${field}`).join(', ');
  return `
    INSERT INTO ${getTable(listingType)} (id, author_id, ${columns})
    VALUES (@id, @authorId, ${parameters})
    ON CONFLICT (id) DO UPDATE SET (${columns}) = (${parameters})`;
}

export function findListing(database, listingType, id) {
  return database.get(`${buildListingSelect(listingType)} WHERE listing.id = @id`, { id });
}

export function listAuthorListings(database, listingType, { authorId, beforeRowId, limit }) {
  return database.all(
    `${buildListingSelect(listingType)}
     WHERE author_id = @authorId AND row_id < @beforeRowId ORDER BY row_id DESC LIMIT @limit`,
    { authorId, beforeRowId, limit },
  );
}

export function listAuthorListingIds(database, listingType, authorId) {
  return database
    .all(`SELECT id FROM ${getTable(listingType)} WHERE author_id = @authorId`, { authorId })
    .map(({ id }) => id);
}

export function countAuthorListings(database, listingType, authorId) {
  return database.get(
    `SELECT count(*) AS listing_count FROM ${getTable(listingType)} WHERE author_id = @authorId`,
    { authorId },
  ).listingCount;
}

export function updateListingStatus(database, listingType, { id, status, manualStatus }) {
  database.run(
    `UPDATE ${getTable(listingType)} SET status = @status, manual_status = @manualStatus
     WHERE id = @id`,
    { id, status, manualStatus },
  );
}

export function hideAuthorListings(database, listingType, authorId) {
  database.run(
    `UPDATE ${getTable(listingType)} SET hidden = 1 WHERE author_id = @authorId AND NOT hidden`,
    { authorId },
  );
}

export function markListingRemoved(database, listingType, id) {
  database.run(`UPDATE ${getTable(listingType)} SET is_removed = 1 WHERE id = @id`, { id });
}

export function deleteListingRow(database, listingType, id) {
  database.run(`DELETE FROM ${getTable(listingType)} WHERE id = @id`, { id });
}

export function getListingSummary(database, authorId) {
  return database.get(
    `SELECT
       count(*) AS facility_count,
       total(capacity_head) FILTER (WHERE status = 'available' AND NOT hidden AND NOT is_removed)
         AS open_space_count,
       total(capacity_head) FILTER (WHERE status = 'under_contract') AS contracted_space_count,
       (SELECT count(*) FROM wanted_posts WHERE author_id = @authorId) AS wanted_post_count,
       (SELECT total(head_count) FROM market_wanted_posts WHERE author_id = @authorId)
         AS wanted_head_count
     FROM facilities WHERE author_id = @authorId`,
    { authorId },
  );
}
