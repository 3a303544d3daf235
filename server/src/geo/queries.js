export function insertZipCode(database, zipCode) {
  database.run(
    'INSERT INTO zip_codes VALUES (@zip, @town, @state, @areaName, @lat, @lng)',
    zipCode,
  );
}

export function findZipCode(database, zip) {
  return database.get('SELECT * FROM zip_codes WHERE zip = @zip', { zip });
}

export function listZipCodesInBox(database, box) {
  return database.all(
    'SELECT * FROM zip_codes WHERE lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east',
    box,
  );
}

export function findBlurredPoint(database, userId, zip) {
  return database.get(
    `SELECT lat_public, lng_public, area_name, state FROM blurred_points
     WHERE user_id = @userId AND zip = @zip`,
    { userId, zip },
  );
}

export function insertBlurredPoint(database, userId, zip, point) {
  database.run(
    'INSERT INTO blurred_points VALUES (@userId, @zip, @latPublic, @lngPublic, @areaName, @state)',
    { userId, zip, ...point },
  );
}
