import { EARTH_RADIUS_MILES } from '../geo/distance.js';
import { buildListingSelect, buildListingUpsert } from '../listings/queries.js';
import { AUTHOR_COLUMNS } from '../profiles/queries.js';
import { buildMatchExpression } from './match-expression.js';

const UPSERT_SQL = buildListingUpsert('classified', [
  'category',
  'title',
  'body',
  'priceCents',
  'photoIds',
  'status',
  'createdAt',
  'zip',
  'latPublic',
  'lngPublic',
  'areaName',
  'gridCells',
]);

const IS_PUBLISHED = "NOT listing.is_removed AND users.verification = 'verified'";
const IS_OWN = 'listing.author_id = @authorId';

// The spherical law of cosines: the cosine of the central angle falls as the distance grows.
const IS_WITHIN_DISTANCE = `(@maxDistanceMiles IS NULL OR
  sin(radians(@lat)) * sin(radians(lat_public))
    + cos(radians(@lat)) * cos(radians(lat_public)) * cos(radians(lng_public - @lng))
  >= cos(@maxDistanceMiles / ${EARTH_RADIUS_MILES}))`;

function buildUnfilteredSelect(scopeCondition) {
  return `${buildListingSelect('classified')}
    WHERE ${scopeCondition} AND row_id < @beforeRowId ORDER BY row_id DESC LIMIT @limit`;
}

// CROSS JOIN fixes the join order, so that rows stream from the index already sorted.
function buildFilteredSelect(scopeCondition) {
  return `
    SELECT listing.*, ${AUTHOR_COLUMNS}
    FROM classified_index
      CROSS JOIN classifieds AS listing ON listing.row_id = classified_index.rowid
      CROSS JOIN users ON users.id = listing.author_id
    WHERE classified_index MATCH @matchExpression
      AND classified_index.rowid < CAST(@beforeRowId AS INTEGER)
      AND ${scopeCondition} AND ${IS_WITHIN_DISTANCE}
    ORDER BY classified_index.rowid DESC LIMIT @limit`;
}

export function upsertClassified(database, classified) {
  database.run(UPSERT_SQL, classified);
}

/** Newest first: the published classifieds, or all of one author's when `authorId` is set. */
export function listClassifieds(database, filters, page) {
  const { authorId, center, maxDistanceMiles } = filters;
  const matchExpression = buildMatchExpression(filters);
  const buildSelect = matchExpression ? buildFilteredSelect : buildUnfilteredSelect;
  return database.all(buildSelect(authorId ? IS_OWN : IS_PUBLISHED), {
    authorId,
    matchExpression,
    maxDistanceMiles,
    lat: center.lat,
    lng: center.lng,
    ...page,
  });
}
