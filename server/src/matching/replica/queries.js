import groupBy from 'lodash-es/groupBy.js';
import keyBy from 'lodash-es/keyBy.js';
import mapValues from 'lodash-es/mapValues.js';
import { buildOnMarketCondition } from '../queries.js';

/** Public fields only, so that no search can depend on an exact location. */
const SELECT_BY_LISTING_TYPE = {
  facility: `
    SELECT row_id, id, author_id, lat_public, lng_public, biosecurity, capacity_head, barn_type,
      available_from, available_until, ${buildOnMarketCondition('facility')} AS is_on_market
    FROM facilities AS listing`,
  wanted: `
    SELECT row_id, id, author_id, lat_public, lng_public, biosecurity, head_count, barn_types,
      start_date, duration_weeks, end_date, radius_miles,
      ${buildOnMarketCondition('wanted')} AS is_on_market
    FROM wanted_posts AS listing`,
};

function getListingsByRowId(database, listingType, rowIds) {
  const listings = database.all(
    `${SELECT_BY_LISTING_TYPE[listingType]} WHERE row_id IN (SELECT value FROM json_each(@rowIds))`,
    { rowIds },
  );
  return keyBy(listings, 'rowId');
}

/** The changes after `afterSequence`, oldest first. `listing` is null for a deleted listing. */
export function listListingChanges(database, afterSequence, limit) {
  const changes = database.all(
    `SELECT sequence, listing_type, listing_row_id AS row_id FROM listing_changes
     WHERE sequence > @afterSequence ORDER BY sequence LIMIT @limit`,
    { afterSequence, limit },
  );
  const listingsByType = mapValues(groupBy(changes, 'listingType'), (typeChanges, listingType) =>
    getListingsByRowId(
      database,
      listingType,
      typeChanges.map(({ rowId }) => rowId),
    ),
  );
  return changes.map((change) => ({
    ...change,
    listing: listingsByType[change.listingType][change.rowId] ?? null,
  }));
}
