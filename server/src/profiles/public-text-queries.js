/** The text that the user's listings show to others, apart from the listing `excludedId`. */
export function listPublishedTexts(database, userId, excludedId = '') {
  return database
    .all(
      `SELECT text FROM (
         SELECT id, author_id, is_removed, notes AS text FROM facilities
         UNION ALL SELECT id, author_id, is_removed, notes FROM wanted_posts
         UNION ALL SELECT id, author_id, is_removed, title || ' ' || body FROM classifieds
       )
       WHERE author_id = @userId AND id != @excludedId AND NOT is_removed AND text IS NOT NULL`,
      { userId, excludedId },
    )
    .map(({ text }) => text);
}
