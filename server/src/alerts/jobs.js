import { setTimeout as delay } from 'node:timers/promises';
import { isVerified } from '../auth/access.js';
import { isPairBlocked } from '../blocks/queries.js';
import { createId } from '../crypto.js';
import { LISTING_TYPES } from '../listings/listing-types.js';
import { fitsSearch, getWantedPostFit } from '../matching/fit.js';
import { getNotificationSettings } from '../profiles/notification-settings.js';
import { findUser } from '../profiles/queries.js';
import { emitToUser } from '../realtime/rooms.js';
import { getEarliestToday } from '../time.js';
import {
  deleteAlertJob,
  findMarketFacility,
  findMarketWantedPost,
  findNextAlertJob,
  listCandidateFacilities,
  listCandidateSavedSearches,
  listCandidateWantedPosts,
} from './job-queries.js';
import { insertAlert } from './queries.js';
import { serializeAlert } from './serializers.js';

// Small enough that requests and chat messages wait only milliseconds behind a batch.
const BATCH_SIZE = 20;
// A request takes several turns of the event loop, and would otherwise wait for a batch in each.
const BATCH_PAUSE_MS = 4;

const SETTING_BY_LISTING_TYPE = { facility: 'facilityAlerts', wanted: 'wantedPostAlerts' };

/** What a listing is compared with. `getPair` returns the alert's columns when the two fit. */
const COMPARISONS = [
  {
    listingType: 'facility',
    findListing: findMarketFacility,
    listCandidates: listCandidateSavedSearches,
    getPair: (facility, search, today) =>
      fitsSearch(facility, search, today) && {
        userId: search.userId,
        facilityId: facility.id,
        savedSearchId: search.id,
      },
  },
  {
    listingType: 'facility',
    findListing: findMarketFacility,
    listCandidates: listCandidateWantedPosts,
    getPair: (facility, wantedPost) => getWantedPair(facility, wantedPost, wantedPost.authorId),
  },
  {
    listingType: 'wanted',
    findListing: findMarketWantedPost,
    listCandidates: listCandidateFacilities,
    getPair: (wantedPost, facility) => getWantedPair(facility, wantedPost, facility.authorId),
  },
];

function getWantedPair(facility, wantedPost, userId) {
  const pair = { userId, facilityId: facility.id, wantedPostId: wantedPost.id };
  return getWantedPostFit(facility, wantedPost) && pair;
}

function canReceiveAlert(database, userId, listingType, listing) {
  const user = findUser(database, userId);
  return (
    userId !== listing.authorId &&
    isVerified(user) &&
    user.roles.includes(LISTING_TYPES[listingType].viewerAccess) &&
    getNotificationSettings(user)[SETTING_BY_LISTING_TYPE[listingType]] &&
    !isPairBlocked(database, userId, listing.authorId)
  );
}

function createAlert(context, listingType, pair) {
  const alert = insertAlert(context.database, {
    id: createId(),
    listingType,
    wantedPostId: null,
    savedSearchId: null,
    createdAt: context.clock.now(),
    ...pair,
  });
  if (!alert) return;
  emitToUser(context, alert.userId, 'alert:new', () => ({ alert: serializeAlert(context, alert) }));
}

/** Returns the row id to continue after, or undefined when the comparison is complete. */
function compareBatch(context, comparison, listingId, afterRowId) {
  const { database, clock } = context;
  const { listingType, findListing, listCandidates, getPair } = comparison;
  const listing = findListing(database, listingId);
  if (!listing) return undefined;

  const today = getEarliestToday(clock);
  const candidates = listCandidates(database, listing, { today, afterRowId, limit: BATCH_SIZE });
  const pairs = candidates
    .map((candidate) => getPair(listing, candidate, today))
    .filter((pair) => pair && canReceiveAlert(database, pair.userId, listingType, listing));
  database.transaction(() => pairs.forEach((pair) => createAlert(context, listingType, pair)));
  return candidates[BATCH_SIZE - 1]?.rowId;
}

async function runAlertJob(context, job) {
  const comparisons = COMPARISONS.filter(({ listingType }) => listingType === job.listingType);
  for (const comparison of comparisons) {
    let afterRowId = 0;
    while (afterRowId !== undefined) {
      afterRowId = compareBatch(context, comparison, job.listingId, afterRowId);
      await delay(BATCH_PAUSE_MS);
    }
  }
  deleteAlertJob(context.database, job.rowId);
}

/** Works off the queue. A job that a crash interrupts runs again and repeats no alert. */
export async function runAlertJobs(context, stopSignal) {
  while (!stopSignal?.aborted) {
    const job = findNextAlertJob(context.database);
    if (!job) return;
    await runAlertJob(context, job);
  }
}
