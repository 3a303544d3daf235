import { buildListingSelect } from '../listings/queries.js';

const MARKET_VIEWS = { facility: 'market_facilities', wanted: 'market_wanted_posts' };

/** An SQL condition on the alias `listing`. */
export function buildOnMarketCondition(listingType) {
  return `EXISTS (SELECT 1 FROM ${MARKET_VIEWS[listingType]} WHERE row_id = listing.row_id)`;
}

/**
 * Loads a search's results. A listing that left the market while the search ran is missing, unless
 * `authorId` is given and wrote it.
 */
export function getListingsById(database, listingType, ids, authorId = null) {
  const listings = database.all(
    `${buildListingSelect(listingType)}
     WHERE listing.id IN (SELECT value FROM json_each(@ids))
       AND (listing.author_id = @authorId OR ${buildOnMarketCondition(listingType)})`,
    { ids, authorId },
  );
  return new Map(listings.map((listing) => [listing.id, listing]));
}

/** The fields that the fit rules read, for each of the author's facilities on the market. */
export function listMarketFacilities(database, authorId) {
  return database.all(
    `SELECT row_id, id, lat_public, lng_public, capacity_head, barn_type, biosecurity, available_from,
       available_until
     FROM market_facilities WHERE author_id = @authorId ORDER BY row_id`,
    { authorId },
  );
}
