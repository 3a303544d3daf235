import { buildListingUpsert } from '../listings/queries.js';

const UPSERT_SQL = buildListingUpsert('wanted', [
  'zip',
  'latExact',
  'lngExact',
  'latPublic',
  'lngPublic',
  'areaName',
  'radiusMiles',
  'headCount',
  'entryWeightLb',
  'targetWeightLb',
  'startDate',
  'durationWeeks',
  'biosecurity',
  'barnTypes',
  'notes',
  'hidden',
  'confirmedAt',
  'updatedAt',
]);

export function upsertWantedPost(database, wantedPost) {
  database.run(UPSERT_SQL, wantedPost);
}

/** A barn counts once, although it may be in a linked thread and in one on the post itself. */
export function sumContractedHeadCount(database, wantedPostId) {
  return database.get(
    `SELECT total(head_count) AS head_count FROM (
       SELECT max(contracted_head_count) AS head_count FROM conversations
       WHERE wanted_post_id = @wantedPostId AND deal_status IN ('under_contract', 'closed')
       GROUP BY coalesce(facility_id, id)
     )`,
    { wantedPostId },
  ).headCount;
}
