export function insertPhoto(database, photo) {
  database.run(
    'INSERT INTO photos (id, uploader_id, expires_at) VALUES (@id, @uploaderId, @expiresAt)',
    photo,
  );
}

export function findPhoto(database, id) {
  return database.get('SELECT * FROM photos WHERE id = @id', { id });
}

/** True when the photo is in another member's classified that a moderator removed. */
export function isPhotoWithheld(database, id, viewerId) {
  const row = database.get(
    `SELECT 1 FROM photos JOIN classifieds ON author_id = uploader_id
     WHERE photos.id = @id AND uploader_id != @viewerId AND is_removed
       AND photos.id IN (SELECT value FROM json_each(photo_ids))`,
    { id, viewerId },
  );
  return row !== undefined;
}

export function expireUploaderPhotos(database, uploaderId) {
  database.run('UPDATE photos SET expires_at = 0 WHERE uploader_id = @uploaderId', { uploaderId });
}

export function listExpiredPhotoIds(database, now) {
  return database
    .all('SELECT id FROM photos WHERE reference_count = 0 AND expires_at <= @now', { now })
    .map(({ id }) => id);
}

export function deletePhotoRows(database, ids) {
  database.run('DELETE FROM photos WHERE id IN (SELECT value FROM json_each(@ids))', { ids });
}
