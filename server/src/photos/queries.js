export function insertPhoto(database, photo) {
  database.run(
    'INSERT INTO photos (id, uploader_id, expires_at) VALUES (@id, @uploaderId, @expiresAt)',
    photo,
  );
}

export function findPhoto(database, id) {
  return database.get('SELECT * FROM photos WHERE id = @id', { id });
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
