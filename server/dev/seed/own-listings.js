import { saveSearch } from '../../src/alerts/saved-searches.js';
import { createFacility } from '../../src/facilities/service.js';
import { createWantedPost } from '../../src/wanted-posts/service.js';
import { getDateInDays, rewindContext } from './timeline.js';

const FINISHER = {
  zip: '50595',
  barnType: 'finisher',
  capacityHead: 2400,
  ventilation: 'tunnel',
  feeding: 'wet-dry',
  biosecurity: ['shower-in', 'all-in-all-out', 'pqa-plus'],
};
const FEEDER_FLOW = {
  entryWeightLb: 50,
  targetWeightLb: 280,
  durationWeeks: 17,
  zip: '50010',
  radiusMiles: 50,
  barnTypes: ['finisher', 'wean-to-finish'],
};

/** Seeds the test logins' saved search and listings, and returns the listings' ids. */
export function seedOwnListings(context, { producer, owner, both }) {
  const seedBarn = (user, ageDays, openDayCount, fields) =>
    createFacility(rewindContext(context, ageDays), user, {
      ...FINISHER,
      availableFrom: getDateInDays(context, openDayCount),
      ...fields,
    });
  const seedPost = (user, ageDays, startDayCount, fields) =>
    createWantedPost(rewindContext(context, ageDays), user, {
      ...FEEDER_FLOW,
      startDate: getDateInDays(context, startDayCount),
      ...fields,
    });

  saveSearch(context, producer, {
    zip: '50010',
    radiusMiles: 50,
    headCount: 2400,
    tolerancePercent: 10,
  });
  seedBarn(owner, 40, 0, { label: 'River bottom', zip: '50075', capacityHead: 1000 });
  seedBarn(owner, 20, 120, { label: 'East quarter', hidden: true });
  seedPost(both, 5, 70, { headCount: 2400 });

  return {
    nurseryId: seedBarn(owner, 14, 7, {
      label: 'Highway site',
      barnType: 'nursery',
      capacityHead: 1200,
      availableUntil: getDateInDays(context, 170),
    }),
    finisherId: seedBarn(owner, 6, 49, {
      label: 'Home north',
      streetPrivate: '100 Example Road',
      askingRateCents: 4100,
      rateIncludes: ['chores', 'utilities'],
      notes: 'Two 1,200-head rooms. Washed and dry between groups.',
    }),
    smallBarnId: seedBarn(both, 9, 21, { label: 'Home place', zip: '50248', capacityHead: 1200 }),
    wantedPostId: seedPost(producer, 8, 56, { headCount: 4800, biosecurity: ['shower-in'] }),
  };
}
