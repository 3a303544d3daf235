// The candidate queries only narrow by capacity and latitude; src/matching/fit.js decides.
// A degree of latitude is over 68 miles, and 5 miles allow for the blur.
const isWithinReach = (latDifference, radiusMiles) =>
  `abs(${latDifference}) * 68 <= ${radiusMiles} + 5`;
const NEXT_BATCH = 'AND row_id > @afterRowId ORDER BY row_id LIMIT @limit';

/** Replacing gives a new row_id, so a change made while the job runs is not deleted with it. */
export function enqueueAlertJob(database, listingType, listingId) {
  database.run(
    'INSERT OR REPLACE INTO alert_jobs (listing_type, listing_id) VALUES (@listingType, @listingId)',
    { listingType, listingId },
  );
}

export function findNextAlertJob(database) {
  return database.get('SELECT * FROM alert_jobs ORDER BY row_id LIMIT 1');
}

export function deleteAlertJob(database, rowId) {
  database.run('DELETE FROM alert_jobs WHERE row_id = @rowId', { rowId });
}

export function findMarketFacility(database, id) {
  return database.get('SELECT * FROM market_facilities WHERE id = @id', { id });
}

export function findMarketWantedPost(database, id) {
  return database.get('SELECT * FROM market_wanted_posts WHERE id = @id', { id });
}

export function listCandidateSavedSearches(database, facility, batch) {
  return database.all(
    `SELECT * FROM saved_searches
     WHERE 100 * abs(@capacityHead - head_count) <= head_count * tolerance_percent
       AND ${isWithinReach('lat - @latPublic', 'radius_miles')}
       AND coalesce(end_date, start_date, @today) >= @today ${NEXT_BATCH}`,
    { ...facility, ...batch },
  );
}

export function listCandidateWantedPosts(database, facility, batch) {
  return database.all(
    `SELECT * FROM market_wanted_posts
     WHERE ${isWithinReach('lat_public - @latPublic', 'radius_miles')}
       AND start_date >= @availableFrom AND end_date >= @today ${NEXT_BATCH}`,
    { ...facility, ...batch },
  );
}

export function listCandidateFacilities(database, wantedPost, batch) {
  return database.all(
    `SELECT * FROM market_facilities
     WHERE ${isWithinReach('lat_public - @latPublic', '@radiusMiles')}
       AND available_from <= @startDate AND @endDate >= @today ${NEXT_BATCH}`,
    { ...wantedPost, ...batch },
  );
}
