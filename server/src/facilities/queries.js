import { buildListingUpsert } from '../listings/queries.js';

const UPSERT_SQL = buildListingUpsert('facility', [
  'label',
  'zip',
  'streetPrivate',
  'latExact',
  'lngExact',
  'latPublic',
  'lngPublic',
  'areaName',
  'state',
  'capacityHead',
  'barnType',
  'ventilation',
  'feeding',
  'biosecurity',
  'notes',
  'availableFrom',
  'availableUntil',
  'askingRateCents',
  'rateIncludes',
  'hidden',
  'needsNextOpenDate',
  'confirmedAt',
  'updatedAt',
]);

export function upsertFacility(database, facility) {
  database.run(UPSERT_SQL, facility);
}

export function markNeedsNextOpenDate(database, id) {
  database.run('UPDATE facilities SET needs_next_open_date = 1 WHERE id = @id', { id });
}

export function listStreetAddresses(database, authorId) {
  return database
    .all('SELECT DISTINCT street_private FROM facilities WHERE author_id = @authorId', { authorId })
    .map(({ streetPrivate }) => streetPrivate);
}
