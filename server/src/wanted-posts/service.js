import { createValidationError } from '../errors.js';
import { getEditableListing } from '../listings/access.js';
import { allocateListing, saveListing } from '../listings/service.js';
import { assertAnonymousText } from '../profiles/anonymous-text.js';
import { assertDateNotPast } from '../time.js';
import { upsertWantedPost } from './queries.js';

const DEFAULT_FIELDS = {
  biosecurity: [],
  barnTypes: [],
  notes: null,
  manualStatus: 'open',
  hidden: false,
};

function validateWantedPost({ database, clock }, user, wantedPost, hasChanged) {
  const { entryWeightLb, targetWeightLb, startDate, notes } = wantedPost;
  if (targetWeightLb <= entryWeightLb) {
    const message = `targetWeightLb (${targetWeightLb}) is not above entryWeightLb (${entryWeightLb})`;
    throw createValidationError('targetWeightLb', message, 'weight_order');
  }
  if (hasChanged('startDate')) assertDateNotPast(clock, 'startDate', startDate);
  if (hasChanged('notes')) assertAnonymousText(database, user, { notes });
}

const RULES = {
  validate: validateWantedPost,
  upsert: upsertWantedPost,
  matchFields: [
    'zip',
    'radiusMiles',
    'headCount',
    'barnTypes',
    'biosecurity',
    'startDate',
    'durationWeeks',
    'hidden',
  ],
};

function saveWantedPost(context, user, current, changes) {
  saveListing(context, user, { listingType: 'wanted', rules: RULES, current, changes });
}

export function createWantedPost(context, user, fields) {
  const wantedPost = { ...DEFAULT_FIELDS, ...allocateListing(context.database, user, 'wanted') };
  saveWantedPost(context, user, wantedPost, fields);
  return wantedPost.id;
}

export function updateWantedPost(context, user, id, changes) {
  saveWantedPost(context, user, getEditableListing(context.database, user, 'wanted', id), changes);
}

export function confirmWantedPost(context, user, id) {
  updateWantedPost(context, user, id, {});
}
