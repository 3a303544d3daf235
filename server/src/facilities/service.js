import { getEditableListing } from '../listings/access.js';
import { allocateListing, saveListing } from '../listings/service.js';
import { assertAnonymousText, assertValuesUnpublished } from '../profiles/anonymous-text.js';
import { assertDateNotPast, assertDateOrder } from '../time.js';
import { upsertFacility } from './queries.js';

const DEFAULT_FIELDS = {
  streetPrivate: null,
  ventilation: null,
  feeding: null,
  biosecurity: [],
  availableUntil: null,
  notes: null,
  askingRateCents: null,
  rateIncludes: [],
  manualStatus: 'available',
  hidden: false,
  needsNextOpenDate: false,
};

function validateFacility({ database, clock }, user, facility, hasChanged) {
  for (const field of ['availableFrom', 'availableUntil'].filter(hasChanged)) {
    assertDateNotPast(clock, field, facility[field]);
  }
  assertDateOrder(facility, 'availableFrom', 'availableUntil');
  if (['notes', 'streetPrivate'].some(hasChanged)) {
    assertAnonymousText(database, user, { notes: facility.notes }, facility.streetPrivate);
  }
  if (facility.streetPrivate && hasChanged('streetPrivate')) {
    assertValuesUnpublished(database, user, ['streetPrivate'], facility);
  }
}

const RULES = {
  validate: validateFacility,
  upsert: upsertFacility,
  matchFields: [
    'zip',
    'capacityHead',
    'barnType',
    'biosecurity',
    'availableFrom',
    'availableUntil',
    'hidden',
  ],
};

function saveFacility(context, user, current, changes) {
  saveListing(context, user, { listingType: 'facility', rules: RULES, current, changes });
}

export function createFacility(context, user, fields) {
  const facility = { ...DEFAULT_FIELDS, ...allocateListing(context.database, user, 'facility') };
  saveFacility(context, user, facility, fields);
  return facility.id;
}

export function updateFacility(context, user, id, changes) {
  const facility = getEditableListing(context.database, user, 'facility', id);
  const needsNextOpenDate = facility.needsNextOpenDate && !changes.availableFrom;
  saveFacility(context, user, facility, { ...changes, needsNextOpenDate });
}

export function confirmFacility(context, user, id) {
  const facility = getEditableListing(context.database, user, 'facility', id);
  saveFacility(context, user, facility, { needsNextOpenDate: false });
}
