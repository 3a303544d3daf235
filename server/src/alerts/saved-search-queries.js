export function findSavedSearch(database, id) {
  return database.get('SELECT * FROM saved_searches WHERE id = @id', { id });
}

export function findIdenticalSavedSearch(database, search) {
  return database.get(
    `SELECT * FROM saved_searches
     WHERE user_id = @userId AND zip = @zip AND radius_miles = @radiusMiles
       AND head_count = @headCount AND tolerance_percent = @tolerancePercent
       AND start_date IS @startDate AND end_date IS @endDate
       AND biosecurity = @biosecurity AND barn_types = @barnTypes`,
    search,
  );
}

export function countSavedSearches(database, userId) {
  return database.get(
    'SELECT count(*) AS search_count FROM saved_searches WHERE user_id = @userId',
    { userId },
  ).searchCount;
}

export function insertSavedSearch(database, search) {
  return database.get(
    `INSERT INTO saved_searches
       (id, user_id, zip, lat, lng, radius_miles, head_count, tolerance_percent,
        start_date, end_date, biosecurity, barn_types, created_at)
     VALUES
       (@id, @userId, @zip, @lat, @lng, @radiusMiles, @headCount, @tolerancePercent,
        @startDate, @endDate, @biosecurity, @barnTypes, @createdAt)
     RETURNING *`,
    search,
  );
}

export function listSavedSearches(database, page) {
  return database.all(
    `SELECT * FROM saved_searches
     WHERE user_id = @userId AND row_id < @beforeRowId ORDER BY row_id DESC LIMIT @limit`,
    page,
  );
}

/** Returns false when the user has no such search. */
export function deleteSavedSearch(database, userId, id) {
  const sql = 'DELETE FROM saved_searches WHERE id = @id AND user_id = @userId';
  return database.run(sql, { id, userId }) > 0;
}
